import { getConfig, getHealth, type ServerConfig } from '@fitness/contract';
import type { Module } from '../../server/context';
import { forgetOldIntents } from '../../server/idempotency';

export const service: Module = {
  routes(routes, { demo, outside, publicUrl }) {
    function paymentKind(): ServerConfig['payment'] {
      if (!outside.gateway) return 'reception';
      return demo ? 'test-cards' : 'gateway';
    }

    routes.add(getHealth, async () => ({ ok: true as const }));

    routes.add(getConfig, async () => ({
      demo,
      publicUrl: publicUrl(),
      signIn: { native: outside.verifyApple !== undefined, web: outside.appleWeb !== undefined },
      payment: paymentKind(),
    }));
  },
  jobs: [forgetOldIntents],
};
