import { getConfig, getHealth, type ServerConfig } from '@fitness/contract';
import { purgeIdempotencyKeys } from '../../server/idempotency';
import type { Module } from '../../server/module';

export const service: Module = {
  routes(routes, { demo, integrations, settings }) {
    function paymentKind(): ServerConfig['payment'] {
      if (!integrations.gateway) return 'reception';
      return demo ? 'test-cards' : 'gateway';
    }

    routes.add(getHealth, async () => ({ ok: true as const }));

    routes.add(getConfig, async () => ({
      demo,
      publicUrl: settings.PUBLIC_URL ?? null,
      webPushKey: integrations.push?.web?.publicKey ?? null,
      signIn: {
        native: integrations.verifyApple !== undefined,
        web: integrations.appleWeb !== undefined,
      },
      payment: paymentKind(),
    }));
  },
  jobs: [purgeIdempotencyKeys],
};
