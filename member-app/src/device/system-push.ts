import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { type PushService, sendDeviceToken, TOPIC_LABELS } from './push-service';

const TOKEN_TIMEOUT_MS = 10_000;
/** By the `channelId` that the server sends. */
const CHANNELS = { bookings: 'Changes to your bookings', ...TOPIC_LABELS };

// Without this, a push that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows no permission prompt until a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  for (const [id, name] of Object.entries(CHANNELS)) {
    const importance = id === 'bookings' || id === 'reminders' ? HIGH : DEFAULT;
    await Notifications.setNotificationChannelAsync(id, { name, importance });
  }
}

const pathOf = ({ request }: Notifications.Notification): unknown => request.content.data?.path;

const phonePush: PushService = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    await createChannels();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async getToken() {
    await createChannels();
    // With no signal, iOS neither resolves nor rejects.
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(new Error('No push token')), TOKEN_TIMEOUT_MS);
      Notifications.getDevicePushTokenAsync()
        .then(({ data }) => resolve(data), reject)
        .finally(() => clearTimeout(timer));
    });
  },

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

/** APNs or FCM. A browser has neither. */
export const systemPush: PushService | undefined = phonePush;
