import { useEffect } from 'react';
import { tw } from '../../src/components/tw';
import { Txt } from '../../src/components/Txt';
import type { AdBanner } from '../../src/services/banner';
import type { Controls } from '../controls';

export function createBannerStandIn(outcome: () => Controls['banner']): AdBanner {
  return function Banner({ onFailure }) {
    const fails = outcome() === 'fails';
    useEffect(() => {
      if (fails) {
        onFailure();
      }
    }, [fails, onFailure]);
    return (
      <Txt size="small" color="muted" style={tw`bg-divider py-3.5 text-center`}>
        Ad banner
      </Txt>
    );
  };
}
