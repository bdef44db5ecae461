import type { ReactNode } from 'react';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { SignInFirst } from '@/components/shell/SignInFirst';
import { DeviceCode } from '@/components/sign-in/DeviceCode';

export default function AnotherDevice(): ReactNode {
  return (
    <DetailScreen parent="/account" label="Sign in" title="Another" accent="device">
      <SignInFirst to="make a code for another device">
        <DeviceCode />
      </SignInFirst>
    </DetailScreen>
  );
}
