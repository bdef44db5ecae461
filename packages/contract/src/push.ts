import { z } from 'zod';
import { endpoint } from './endpoint';
import { errorText, line, multiline, oneOf } from './fields';

export const topic = oneOf(['news', 'events', 'offers', 'reminders']);
export type Topic = z.infer<typeof topic>;

export const broadcastTopic = oneOf(['news', 'events', 'offers']);
export type BroadcastTopic = z.infer<typeof broadcastTopic>;

export const devicePlatform = oneOf(['ios', 'android', 'web', 'local']);
export type DevicePlatform = z.infer<typeof devicePlatform>;

export const deviceToken = line(1000).regex(/^[!-~]*$/, 'Must be ASCII, with no spaces');

export const pushMessage = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  /** The screen that a tap opens, such as `/class/ID`. */
  path: z.string(),
});
export type PushMessage = z.infer<typeof pushMessage>;

export const registerDevice = endpoint({
  method: 'PUT',
  path: '/me/device-token',
  summary: "Store a device's push token and topics, for a visitor or a member",
  access: 'optional',
  body: z.object({
    /** A browser's is its `PushSubscription`, as JSON. */
    token: deviceToken,
    /** Told from the token's form when left out. */
    platform: devicePlatform.optional(),
    topics: z.array(topic, errorText('Must be a list')).max(20, 'At most 20 topics'),
  }),
});

/** `pushEnabled` is false on a server that has no push service set up. */
const broadcastReach = z.object({ devices: z.int(), pushEnabled: z.boolean() });

export const getPushReach = endpoint({
  method: 'GET',
  path: '/admin/pushes/reach',
  summary: 'How many devices follow a topic',
  access: 'staff',
  query: z.object({ topic: broadcastTopic }),
  response: broadcastReach,
});

export const sendPush = endpoint({
  method: 'POST',
  path: '/admin/pushes',
  summary: 'Send a message to the devices that follow a topic, ahead of other broadcasts',
  access: 'staff',
  body: z.object({
    topic: broadcastTopic,
    title: line(100),
    body: multiline(500).min(1, 'Required'),
  }),
  response: broadcastReach,
});
