import type { Settings } from '../settings';
import { type Apple, connectApple } from './apple';
import { loadGateway, type PaymentGateway } from './payment';
import type { PushSenders } from './push';
import { connectPush } from './push-senders';

/** The external services. One that is missing is a feature switched off. */
export interface Integrations extends Apple {
  gateway?: PaymentGateway;
  push?: PushSenders;
}

interface ConnectedIntegrations {
  integrations: Integrations;
  /** A line for each feature that is off, naming the setting that it needs. */
  featuresOff: string[];
}

export async function connectIntegrations(settings: Settings): Promise<ConnectedIntegrations> {
  const featuresOff: string[] = [];
  const integrations: Integrations = await connectApple(settings, featuresOff);

  if (settings.PAYMENT_GATEWAY) {
    integrations.gateway = await loadGateway(settings.PAYMENT_GATEWAY);
  } else {
    featuresOff.push('Online payment is off, so members pay at reception: set PAYMENT_GATEWAY');
  }

  integrations.push = connectPush(settings, featuresOff);

  return { integrations, featuresOff };
}
