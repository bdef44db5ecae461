import type { Topic } from '@fitness/contract';

export const TOPIC_LABELS: Record<Topic, string> = {
  news: 'News',
  events: 'Events',
  offers: 'Offers',
  reminders: 'Booking reminders',
};
