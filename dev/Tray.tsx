import type { ReactElement } from 'react';
import { tap, useSchedule } from './standIns/notifications';

/** Stands in for the phone's notification shade. */
export function Tray(): ReactElement {
  const delivered = useSchedule(state => state.delivered);
  return (
    <section className="tray" aria-label="Delivered notifications">
      {delivered.map((notice, index) => (
        <button key={index} onClick={() => tap(notice)}>
          <strong>{notice.title}</strong>
          {notice.body}
        </button>
      ))}
    </section>
  );
}
