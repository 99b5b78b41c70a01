import type { ComponentType } from 'react';

export interface AdBannerProps {
  /** Collapses the banner area. */
  onFailure(): void;
}

export type AdBanner = ComponentType<AdBannerProps>;
