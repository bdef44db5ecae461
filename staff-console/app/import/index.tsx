import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export default function ImportIndexRoute(): ReactNode {
  return <Redirect href="/import/members" />;
}
