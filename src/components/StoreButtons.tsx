import { useState, type ReactElement } from 'react';
import { useActions, useServices, useStrings } from '../hooks/store';
import { showToast } from '../hooks/toasts';
import { useAttempt } from '../hooks/useAttempt';
import type { StoreOutcome } from '../store/pro';
import { Announcement } from './Announcement';
import { Button } from './Button';
import { Txt } from './Txt';

/** Restore purchase and, with `selling`, Buy Pro, with what the store answered. */
export function StoreButtons({ selling }: { selling?: boolean }): ReactElement {
  const text = useStrings().pro;
  const { billing } = useServices();
  const { pro } = useActions();
  const attempt = useAttempt();
  const [status, setStatus] = useState<StoreOutcome | 'waiting'>();

  async function ask(request: 'buy' | 'restore'): Promise<void> {
    setStatus('waiting');
    const outcome = await attempt(pro[request]);
    setStatus(outcome);
    if (outcome === 'unlocked') {
      showToast('success', text.outcomes.unlocked);
    }
  }

  if (!billing) {
    return <Txt color="muted">{text.unavailable}</Txt>;
  }
  const disabled = status === 'waiting';
  return (
    <>
      {selling && <Button label={text.buy} disabled={disabled} onPress={() => ask('buy')} />}
      <Button
        look="outline"
        label={text.restore}
        disabled={disabled}
        onPress={() => ask('restore')}
      />
      {status && (
        <Announcement
          tone={status === 'failed' || status === 'timeout' ? 'problem' : 'news'}
          text={text.outcomes[status]}
        />
      )}
    </>
  );
}
