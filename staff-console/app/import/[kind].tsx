import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ImportPage } from '@/components/imports/ImportPage';
import { NotFound } from '@/components/shell/NotFound';

export default function ImportRoute(): ReactNode {
  const { kind } = useLocalSearchParams();
  if (kind !== 'members' && kind !== 'classes') return <NotFound />;
  return <ImportPage key={kind} kind={kind} />;
}
