import type * as onPhones from './system-push';

export const systemPush: typeof onPhones.systemPush = undefined;
