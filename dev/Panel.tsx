import { useState, type ReactElement } from 'react';
import { localDate } from '../src/utils/dates';
import { CHOICES, now, useControls, type Choice } from './controls';
import { sampleBackup } from './sampleData';
import { sendToApp } from './standIns/files';
import { useSchedule } from './standIns/notifications';

const SAMPLES = [
  { records: 80, people: 14 },
  { records: 20_000, people: 2000 },
];

const clockText = (): string => `${localDate(now())}T${now().toTimeString().slice(0, 5)}`;

function Clock(): ReactElement {
  const [text, setText] = useState(clockText);
  function set(typed: string): void {
    useControls.setState({ clockOffset: typed ? new Date(typed).getTime() - Date.now() : 0 });
    setText(typed || clockText());
  }
  return (
    <>
      <label>
        Clock
        <input type="datetime-local" value={text} onChange={event => set(event.target.value)} />
      </label>
      <button onClick={() => set('')}>Use the real time</button>
    </>
  );
}

export function Panel(): ReactElement {
  const values = useControls();
  const scheduled = useSchedule(state => state.scheduled);
  function load(size: (typeof SAMPLES)[number]): void {
    const backup = sampleBackup({ ...size, seed: size.records, lastYear: now().getFullYear() - 1 });
    sendToApp(new Blob([JSON.stringify(backup)]));
  }
  return (
    <aside className="panel" aria-label="Preview controls">
      <h2>Preview controls</h2>
      <Clock />
      {Object.entries(CHOICES).map(([name, { label, options }]) => (
        <label key={name}>
          {label}
          <select
            id={name}
            value={values[name as Choice]}
            onChange={event => useControls.setState({ [name]: event.target.value })}
          >
            {options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      {SAMPLES.map(size => (
        <button key={size.records} onClick={() => load(size)}>
          Load {size.records.toLocaleString('en')} sample records
        </button>
      ))}
      <p>Drop a file on the page to share it with the app.</p>
      <p>
        Scheduled: {scheduled.map(notice => localDate(new Date(notice.at))).join(', ') || 'nothing'}
      </p>
    </aside>
  );
}
