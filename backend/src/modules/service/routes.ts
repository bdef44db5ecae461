import { getConfig, getHealth } from '@fitness/contract';
import type { Module } from '../../server/context';
import { forgetOldIntents } from '../../server/idempotency';

export const service: Module = {
  routes(routes, { demo, outside, publicUrl }) {
    routes.add(getHealth, async () => ({ ok: true as const }));

    routes.add(getConfig, async () => ({
      demo,
      publicUrl: publicUrl(),
      signIn: { native: outside.verifyApple !== undefined, web: false },
      payment: 'reception' as const,
    }));
  },
  jobs: [forgetOldIntents],
};
