import { useEffect, useRef } from 'react';
import { go, navigationRef } from '../hooks/go';
import { useActions, useServices } from '../hooks/store';
import { ignore } from '../utils/async';

/** Returns the function that starts following notification taps, once the screens can be reached. */
export function useReminderTaps(): () => void {
  const { notifications } = useServices();
  const { reminders } = useActions();
  const stop = useRef(ignore);
  useEffect(() => () => stop.current(), []);

  async function follow(link: string): Promise<void> {
    // An open record form must not lose its text, or find itself in another book.
    if (navigationRef.getCurrentRoute()?.name === 'Record') {
      return;
    }
    const destination = await reminders.follow(link);
    if (destination?.occasion) {
      go.ledger(destination.occasion);
    } else if (destination) {
      go.returns();
    }
  }

  return () => {
    stop.current = notifications.onOpen(link => follow(link).catch(ignore));
  };
}
