import { getLive } from '@fitness/contract';
import { MINUTE } from '@fitness/time';
import { pruneChanges } from '../../db/changes';
import type { Module } from '../../server/module';
import { LiveState } from './live-state';
import { publicVersions } from './versions';

export const live: Module = {
  routes(routes, context) {
    const state = new LiveState(context, () => publicVersions(routes));
    routes.polled(getLive, ({ query, caller }) => state.since(query.cursor ?? '', caller?.id));
  },
  jobs: [
    {
      name: 'prune the change log',
      everyMs: MINUTE,
      run: ({ writer }) => writer.run(pruneChanges),
    },
  ],
};
