import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { TOPIC_LABELS } from './push-service';

// The ids are the `channelId`s that the server sends.
const { reminders, ...BROADCAST_CHANNELS } = TOPIC_LABELS;
const MEMBER_CHANNELS = { bookings: 'Changes to your bookings', reminders };
/** expo-notifications shows a push here when its own channel does not exist. */
const FALLBACK_CHANNEL = 'expo_notifications_fallback_notification_channel';

async function create(channels: Record<string, string>, importance: number): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [id, name] of Object.entries(channels)) {
    await Notifications.setNotificationChannelAsync(id, { name, importance });
  }
}

export function createBroadcastChannels(): Promise<void> {
  return create(BROADCAST_CHANNELS, Notifications.AndroidImportance.DEFAULT);
}

/** Android gives a channel that was deleted its owner's settings back. */
export function createMemberChannels(): Promise<void> {
  return create(MEMBER_CHANNELS, Notifications.AndroidImportance.HIGH);
}

/** Deleting an FCM token needs a connection. This does not: it leaves the pushes a blocked channel. */
export async function blockMemberChannels(): Promise<void> {
  await create({ [FALLBACK_CHANNEL]: 'After signing out' }, Notifications.AndroidImportance.NONE);
  for (const id of Object.keys(MEMBER_CHANNELS)) {
    await Notifications.deleteNotificationChannelAsync(id);
  }
}
