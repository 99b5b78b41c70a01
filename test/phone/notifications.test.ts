import library, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import fs from 'node:fs';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { createDeviceNotifications } from '../../src/services/device/notifications';
import { notifee } from './support/native';
import { isIos, settle } from './support/phone';

const DAY = 86_400_000;
const notice = {
  id: 'season',
  at: Date.now() + DAY,
  title: 'お歳暮の時期です',
  body: '昨年は5人に贈りました',
  channelName: 'お知らせ',
  link: 'ledger',
};

const onBackgroundEvent = jest.spyOn(library, 'onBackgroundEvent');
let notifications;

beforeEach(() => {
  notifications = createDeviceNotifications();
});

async function schedule(changes = {}) {
  await notifications.schedule({ ...notice, ...changes });
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

describe('scheduling', () => {
  test('sets an alarm that needs no special permission', async () => {
    const { notification, trigger } = await schedule();
    expect(notification).toMatchObject({ id: 'season', title: notice.title, body: notice.body });
    expect(trigger).toMatchObject({
      type: TriggerType.TIMESTAMP,
      timestamp: notice.at,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  if (!isIos) {
    test('uses a named channel and an icon that exists, and opens the app on a tap', async () => {
      const { android } = (await schedule()).notification;
      expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
        id: android.channelId,
        name: 'お知らせ',
      });
      expect(
        fs.readdirSync(`${__dirname}/../../android/app/src/main/res/drawable-xhdpi`),
      ).toContain(`${android.smallIcon}.png`);
      expect(android.pressAction.launchActivity).toBe('default');
    });
  }

  test('rejects a time that has passed', async () => {
    await expect(schedule({ at: Date.now() - 1 })).rejects.toThrow('must be in the future');
  });

  test('lists what is scheduled', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValueOnce(['season']);
    expect(await notifications.scheduledIds()).toEqual(['season']);
  });

  test('cancels the schedule, not a notification in the tray', async () => {
    const ANDROID_SCHEDULED_ONLY = 2;
    await notifications.cancel('season');
    expect([
      ...notifee.cancelTriggerNotification.mock.calls,
      ...notifee.cancelAllNotificationsWithIds.mock.calls,
    ]).toEqual([isIos ? ['season'] : [['season'], ANDROID_SCHEDULED_ONLY, null]]);
  });
});

describe('permission', () => {
  test.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('%s gives %s', async (status, allowed) => {
    const settings = { authorizationStatus: AuthorizationStatus[status] };
    notifee.getNotificationSettings.mockResolvedValueOnce(settings);
    expect(await notifications.isAllowed()).toBe(allowed);
    expect(notifee.requestPermission).not.toHaveBeenCalled();

    notifee.requestPermission.mockResolvedValueOnce(settings);
    expect(await notifications.requestPermission()).toBe(allowed);
  });

  if (!isIos) {
    test('a channel that is switched off counts as denied', async () => {
      notifee.isChannelBlocked.mockResolvedValueOnce(true);
      expect(await notifications.isAllowed()).toBe(false);
    });
  }

  test("the link opens the app's page in the system settings", async () => {
    await notifications.openSystemSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test.each([30, 31])('only Android from API 31 pauses unused apps (version %i)', version => {
    const spy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    expect(createDeviceNotifications().pausesUnusedApps).toBe(!isIos && version === 31);
    spy.mockRestore();
  });
});

describe('taps', () => {
  const emit = (type, { notification }) =>
    DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } });

  async function listen() {
    const links = [];
    const stop = notifications.onOpen(link => links.push(link));
    await settle();
    return { links, stop };
  }

  test('a tap is reported, and a delivery or a dismissal is not', async () => {
    const { links } = await listen();
    const shown = await schedule();
    emit(EventType.DELIVERED, shown);
    emit(EventType.DISMISSED, shown);
    expect(links).toEqual([]);
    emit(EventType.PRESS, shown);
    expect(links).toEqual(['ledger']);
  });

  test('a tap in the background waits for the listener', async () => {
    const [handle] = onBackgroundEvent.mock.lastCall;
    await handle({ type: EventType.PRESS, detail: await schedule() });
    expect((await listen()).links).toEqual(['ledger']);
  });

  test('the tap that launches the app is reported once', async () => {
    const shown = await schedule();
    notifee.getInitialNotification.mockResolvedValueOnce(shown).mockResolvedValueOnce(shown);
    const { links, stop } = await listen();
    expect(links).toEqual(['ledger']);

    emit(EventType.PRESS, shown);
    stop();
    expect([...links, ...(await listen()).links]).toEqual(['ledger']);
  });

  test('a later notice with the same id is a new tap', async () => {
    const { links } = await listen();
    emit(EventType.PRESS, await schedule());
    emit(EventType.PRESS, await schedule({ at: notice.at + DAY, link: 'returns' }));
    expect(links).toEqual(['ledger', 'returns']);
  });
});
