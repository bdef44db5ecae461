import { appLinksOff } from '../modules/app-links/routes';
import type { Settings } from '../settings';
import { type Apple, connectApple } from './apple';
import { loadGateway, type PaymentGateway } from './payment';
import type { PushSenders } from './push';
import { connectPush } from './push-senders';

/** The services beyond this program. One that is missing is a feature switched off. */
export interface Outside extends Apple {
  gateway?: PaymentGateway;
  push?: PushSenders;
}

export interface Connected {
  outside: Outside;
  /** A line for each feature that is off, naming the setting that it wants. */
  featuresOff: string[];
}

export async function connectOutside(settings: Settings): Promise<Connected> {
  const featuresOff = appLinksOff(settings);
  const outside: Outside = await connectApple(settings, featuresOff);

  if (settings.PAYMENT_GATEWAY) {
    outside.gateway = await loadGateway(settings.PAYMENT_GATEWAY);
  } else {
    featuresOff.push('Online payment is off, so members pay at reception: set PAYMENT_GATEWAY');
  }

  outside.push = connectPush(settings, featuresOff);

  return { outside, featuresOff };
}
