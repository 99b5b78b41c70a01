/** The app store's billing. An unreachable store rejects or never answers. */
export interface Billing {
  getEntitlement(): Promise<boolean>;
  purchasePro(): Promise<'purchased' | 'cancelled' | 'failed'>;
  restore(): Promise<boolean>;
}
