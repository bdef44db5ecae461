import { getStaffKey } from '@fitness/contract';
import type { Module } from '../../server/module';

export const staffKeys: Module = {
  routes(routes) {
    routes.add(getStaffKey, async ({ caller }) => ({ name: caller.name, role: caller.role }));
  },
};
