import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CodeForm } from '@/components/sign-in/CodeForm';

export default function EnterCode(): ReactNode {
  // A sign-in link carries its code in the fragment.
  const { '#': linked = '' } = useLocalSearchParams<{ '#'?: string }>();
  return <CodeForm key={linked} linked={linked} />;
}
