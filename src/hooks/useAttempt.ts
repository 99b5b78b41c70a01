import { useCallback, useRef } from 'react';
import Toast from 'react-native-toast-message';
import type { Strings } from '../constants/strings';
import { useStrings } from './store';
import { showToast } from './toasts';

export type Attempt = <T>(
  action: () => Promise<T>,
  failure?: keyof Strings['failures'],
) => Promise<T | undefined>;

/** Runs what a tap asks for. A failure becomes a toast, and a second tap meanwhile is ignored. */
export function useAttempt(): Attempt {
  const { failures } = useStrings();
  const last = useRef<'running' | 'failed' | 'done'>('done');
  return useCallback(
    async (action, failure = 'save') => {
      if (last.current === 'running') {
        return undefined;
      }
      if (last.current === 'failed') {
        Toast.hide();
      }
      last.current = 'running';
      try {
        const result = await action();
        last.current = 'done';
        return result;
      } catch {
        last.current = 'failed';
        showToast('error', failures[failure]);
        return undefined;
      }
    },
    [failures],
  );
}
