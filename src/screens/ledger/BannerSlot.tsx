import { useCallback, useState, type ReactElement } from 'react';
import { Boundary } from '../../components/Boundary';
import { useServices } from '../../hooks/store';
import { useHasPro } from '../../hooks/usePro';

const collapse = (): null => null;

/** Takes no room without a banner, with Pro, or once the banner has failed in any way. */
export function BannerSlot(): ReactElement | null {
  const { AdBanner } = useServices();
  const isPro = useHasPro();
  const [failed, setFailed] = useState(false);
  const onFailure = useCallback(() => setFailed(true), []);
  return !AdBanner || isPro || failed ? null : (
    <Boundary fallback={collapse}>
      <AdBanner onFailure={onFailure} />
    </Boundary>
  );
}
