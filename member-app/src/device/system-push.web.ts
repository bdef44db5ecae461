import type * as native from './system-push';

export const systemPush: typeof native.systemPush = undefined;
