import { Button, Text } from '@fitness/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DetailScreen } from '@/components/shell/DetailScreen';

export default function NotFound(): ReactNode {
  return (
    <DetailScreen parent="/" title="Nothing" accent="here">
      <Text tone="secondary">This link is wrong, or what it led to has gone.</Text>
      <Button label="See the classes" onPress={() => router.replace('/classes')} />
    </DetailScreen>
  );
}
