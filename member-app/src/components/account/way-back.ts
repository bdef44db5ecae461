import { getAccount, getConfig } from '@fitness/contract';
import { appleSignIn } from '@/device/apple-sign-in';
import { endpointOptions } from '@/hooks/endpoint';
import { queryClient } from '@/lib/query-client';

export const NO_WAY_BACK = {
  title: 'You’ll need a new code to get back in',
  detail: 'Reception can give you one, and so can another device where you are signed in.',
};

/** Whether the member is known to be able to sign in again on this device with no code. */
export function hasWayBack(): Promise<boolean> {
  return Promise.all([
    queryClient.ensureQueryData(endpointOptions(getAccount)),
    queryClient.ensureQueryData(endpointOptions(getConfig)),
  ]).then(
    ([{ user }, { demo, signIn }]) => !!user.appleSub && (demo || signIn[appleSignIn.needs]),
    () => false,
  );
}
