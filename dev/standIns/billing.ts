import type { Billing } from '../../src/services/billing';
import type { KeyValueStorage } from '../../src/services/storage';
import type { Controls } from '../controls';

const OWNED = 'dev.ownsPro';
const DELAY = 300;

/** `owned` is a purchase made on another phone, and `refunded` takes a purchase back. */
export function createBillingStandIn(
  outcome: () => Controls['billing'],
  account: KeyValueStorage,
): Billing {
  const reach = (): Promise<Controls['billing']> =>
    new Promise((resolve, reject) => {
      const answer = outcome();
      if (answer !== 'timeout') {
        setTimeout(
          () => (answer === 'unreachable' ? reject(new Error('No store')) : resolve(answer)),
          DELAY,
        );
      }
    });

  async function owns(): Promise<boolean> {
    const answer = await reach();
    if (answer === 'refunded') {
      await account.removeItem(OWNED);
    }
    return answer === 'owned' || (await account.getItem(OWNED)) !== null;
  }

  return {
    getEntitlement: owns,
    restore: owns,
    async purchasePro() {
      const answer = await reach();
      if (answer === 'cancelled' || answer === 'failed') {
        return answer;
      }
      await account.setItem(OWNED, 'yes');
      return 'purchased';
    },
  };
}
