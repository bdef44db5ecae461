import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import {
  blockMemberChannels,
  createBroadcastChannels,
  createMemberChannels,
} from './android-channels';
import { type PushService, sendDeviceToken, withTokenTimeout } from './push-service';

// Without this, a push that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const pathOf = ({ request }: Notifications.Notification): unknown => request.content.data?.path;

const phonePush: PushService = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    // Android 13 shows no permission prompt until a channel exists.
    await createBroadcastChannels();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async getToken() {
    await createBroadcastChannels();
    await createMemberChannels();
    return (await withTokenTimeout(Notifications.getDevicePushTokenAsync())).data;
  },

  suspend: () =>
    Platform.OS === 'ios' ? Notifications.unregisterForNotificationsAsync() : blockMemberChannels(),

  setTopics: (topics) =>
    sendDeviceToken(phonePush, Platform.OS === 'ios' ? 'ios' : 'android', topics),

  onMessage(handler) {
    let lastTapped: string | undefined;
    const tap = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      // The tap that launched the app can be reported both ways. Pushes about one class share an
      // identifier, so the date tells them apart.
      const { request, date } = response.notification;
      const tapped = `${request.identifier} ${date}`;
      if (tapped === lastTapped) return;
      lastTapped = tapped;
      Notifications.clearLastNotificationResponse();
      handler({ path: pathOf(response.notification), tapped: true });
    };
    const taps = Notifications.addNotificationResponseReceivedListener(tap);
    const arrivals = Notifications.addNotificationReceivedListener((notification) =>
      handler({ path: pathOf(notification), tapped: false }),
    );
    tap(Notifications.getLastNotificationResponse());
    return () => {
      taps.remove();
      arrivals.remove();
    };
  },

  onNewToken(handler) {
    let known: string | undefined;
    // Asking for the token raises this event too.
    const tokens = Notifications.addPushTokenListener(({ data }) => {
      if (data === known) return;
      known = data;
      handler();
    });
    return () => tokens.remove();
  },
};

/** APNs or FCM. */
export function systemPush(_webPushKey: string | null): PushService | undefined {
  return phonePush;
}
