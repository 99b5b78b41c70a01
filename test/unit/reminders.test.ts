import { localDate } from '../../src/utils/dates';
import { launch, launchWith, storeWith } from '../support/app';
import { backupFile, household } from '../support/builders';

const scheduled = app => [...app.notifications.scheduled.values()].sort((a, b) => a.at - b.at);
const when = ({ at }) => `${localDate(new Date(at))} ${new Date(at).getHours()}h`;

async function reminded(gifts, at) {
  const app = await launchWith(backupFile(household(gifts)), { at });
  await app.reminders.turn(true);
  await app.idle();
  return app;
}

const SAVES = {
  '2026-07-05': { category: 'ochugen', year: 2026 },
  '2026-12-05': { category: 'oseibo', year: 2026 },
  '2027-01-02': { category: 'onenga', year: 2027 },
  '2027-03-31': { category: 'birth', year: 2027, direction: 'received' },
  '2027-11-10': { category: 'ochugen', year: 2027, direction: 'received' },
  '2027-12-05': { category: 'oseibo', year: 2027 },
  '2028-12-05': { category: 'oseibo', year: 2028 },
};

/** Five years, day by day. The system delivers what is due whether or not the app is opened. */
async function live(opensOn) {
  const app = await reminded([], '2026-01-01T12:00');
  const delivered = [];
  for (let day = 1; day <= 365 * 5; day++) {
    for (const hour of [7, 12]) {
      app.clock.now = new Date(2026, 0, day, hour);
      const today = localDate(app.clock.now);
      for (const notice of scheduled(app).filter(({ at }) => at <= app.clock.now)) {
        app.notifications.scheduled.delete(notice.id);
        delivered.push(
          `${when(notice)} ${notice.title.split(' ')[0]}${/await/.test(notice.body) ? ' return' : ''}`,
        );
      }
      if (opensOn(today)) {
        await (hour === 12 && SAVES[today] && app.give(['Ann'], SAVES[today]));
        await app.wake();
      }
    }
  }
  return delivered;
}

test('opened every day, each reminder comes once', async () => {
  expect(await live(() => true)).toEqual([
    '2027-04-01 8h A return',
    '2027-07-01 8h Ochugen',
    '2027-12-01 8h Oseibo return',
    '2028-12-01 8h Oseibo',
    '2029-12-01 8h Oseibo',
  ]);
}, 30_000);

test('opened once a year, the next season is already scheduled', async () => {
  expect(await live(today => today.endsWith('12-05'))).toEqual([
    '2027-12-01 8h Oseibo',
    '2028-12-01 8h Oseibo',
    '2029-12-01 8h Oseibo',
  ]);
});

test('the guard is stamped only once the time has passed, and a late alarm is not cancelled', async () => {
  const app = await reminded([{ name: 'Ann' }], '2026-12-01T07:59');
  expect(app.shelf.settings.lastSeasonNotice.oseibo).toBeNull();
  app.clock.now = new Date('2026-12-01T08:30');
  await app.wake();
  expect([app.shelf.settings.lastSeasonNotice.oseibo, scheduled(app).map(when)]).toEqual([
    2026,
    ['2026-12-01 8h'],
  ]);

  app.notifications.scheduled.clear();
  app.clock.now = new Date('2026-12-01T07:00');
  await app.wake();
  expect(scheduled(app)).toEqual([]);
});

test('turned on after 08:00, there is no catch-up', async () => {
  expect(scheduled(await reminded([{ name: 'Ann' }], '2026-12-01T08:01'))).toEqual([]);
});

test('the schedule follows every change, names nobody, and empties when turned off', async () => {
  const gifts = [
    { name: 'Ann' },
    { name: 'Ann', direction: 'received', createdAt: '2026-09-15T12:00:00Z' },
  ];
  const app = await reminded(gifts, '2026-09-20T12:00');
  expect(scheduled(app).map(when)).toEqual(['2026-10-01 8h', '2026-12-01 8h']);
  expect(JSON.stringify(scheduled(app))).not.toContain('Ann');
  await app.records.markReturned(app.gifts[1]);
  await app.idle();
  expect(scheduled(app).map(when)).toEqual(['2026-12-01 8h']);
  await app.reminders.turn(false);
  await app.idle();
  expect(scheduled(app)).toEqual([]);
});

test('without permission reminders stay off, and the message goes once it is granted', async () => {
  const app = await launch();
  app.notifications.allowed = false;
  expect([await app.reminders.turn(true), app.state.notificationsDenied]).toEqual([false, true]);
  app.notifications.allowed = true;
  await app.wake();
  expect(app.state.notificationsDenied).toBe(false);
});

test('only the first seasonal save invites', async () => {
  const app = await launch();
  const invites = [];
  for (const category of ['wedding', 'oseibo', 'ochugen']) {
    await app.give(['Ann'], { category });
    invites.push(app.state.invitingReminders);
    app.reminders.declineInvitation();
  }
  expect([invites, scheduled(app)]).toEqual([[false, true, false], []]);
});

test("another book's season is reminded of, and a tap opens that book", async () => {
  const app = await (
    await reminded([{ name: 'Ann' }], '2026-09-20T12:00')
  ).restart({ billing: storeWith(true) });
  await app.books.create('Empty');
  await app.idle();
  expect(await app.reminders.follow(scheduled(app)[0].link)).toEqual({
    bookId: 'home',
    occasion: { category: 'oseibo', year: 2026 },
  });
  expect(app.shelf.settings.currentBookId).toBe('home');
});
