import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { colors } from '../../constants/colors';
import type { Notifications } from '../notifications';
import { createMailbox } from './mailbox';

const CHANNEL_ID = 'reminders';
const ANDROID_12 = 31;

async function isAllowedBy({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

/** Call this as the entry loads: Android also runs the app's code, with no screen, on delivery. */
export function createDeviceNotifications(): Notifications {
  const taps = createMailbox<string>();

  // The tap that launches the app can be reported both as an event and as the initial one.
  function postTap(notification: Notification | undefined): void {
    const { link, at } = notification?.data ?? {};
    if (typeof link === 'string') {
      taps.post(`${notification?.id} ${at}`, link);
    }
  }

  async function onEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      postTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return {
    pausesUnusedApps: Platform.OS === 'android' && Platform.Version >= ANDROID_12,
    isAllowed: async () => isAllowedBy(await notifee.getNotificationSettings()),
    requestPermission: async () => isAllowedBy(await notifee.requestPermission()),
    // Notifee's own link does nothing on iOS.
    openSystemSettings: () => Linking.openSettings(),
    scheduledIds: () => notifee.getTriggerNotificationIds(),

    async schedule({ id, at, title, body, channelName, link }) {
      await notifee.createChannel({ id: CHANNEL_ID, name: channelName, sound: 'default' });
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          data: { link, at: String(at) },
          android: {
            channelId: CHANNEL_ID,
            smallIcon: 'ic_notification',
            color: colors.navy,
            pressAction: { id: 'default' },
          },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: at,
          // May be up to an hour late. An exact alarm is dropped without a special permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },

    // One that has been delivered stays in the tray.
    cancel: id => notifee.cancelTriggerNotification(id),

    onOpen(listener) {
      notifee.getInitialNotification().then(tap => postTap(tap?.notification), console.warn);
      return taps.listen(listener);
    },
  };
}
