import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Notice, Notifications } from '../../src/services/notifications';
import { controls, now } from '../controls';

interface Schedule {
  scheduled: Notice[];
  delivered: Notice[];
}

export const useSchedule = create<Schedule>()(
  persist((): Schedule => ({ scheduled: [], delivered: [] }), { name: 'dev.notifications' }),
);

const listeners = new Set<(link: string) => void>();
const without = (id: string): Notice[] =>
  useSchedule.getState().scheduled.filter(notice => notice.id !== id);
const isAllowed = async (): Promise<boolean> => controls().permission === 'granted';

function deliverDue(): void {
  for (const notice of useSchedule.getState().scheduled) {
    if (notice.at <= now().getTime()) {
      useSchedule.setState(({ delivered }) => ({
        scheduled: without(notice.id),
        delivered: controls().permission === 'granted' ? [...delivered, notice] : delivered,
      }));
    }
  }
}

setInterval(deliverDue, 250);

export function tap(notice: Notice): void {
  useSchedule.setState(({ delivered }) => ({
    delivered: delivered.filter(other => other !== notice),
  }));
  listeners.forEach(listener => listener(notice.link));
}

export const notifications: Notifications = {
  get pausesUnusedApps() {
    return controls().system === 'Android';
  },
  isAllowed,
  requestPermission: isAllowed,
  openSystemSettings: async () => document.getElementById('permission')?.focus(),
  async scheduledIds() {
    // A phone would have delivered these while the app was closed.
    deliverDue();
    return useSchedule.getState().scheduled.map(notice => notice.id);
  },
  async schedule(notice) {
    useSchedule.setState({ scheduled: [...without(notice.id), notice] });
  },
  async cancel(id) {
    useSchedule.setState({ scheduled: without(id) });
  },
  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
