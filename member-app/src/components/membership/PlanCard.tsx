import type { MembershipType } from '@fitness/contract';
import { Button, Card, space, Text } from '@fitness/ui';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BulletList } from '@/components/shell/BulletList';
import { Price } from './Price';

interface PlanCardProps {
  type: MembershipType;
  /** Absent where the member cannot join another. */
  onJoin?: () => void;
}

export function PlanCard({ type, onJoin }: PlanCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="heading" level={2}>
          {type.name}
        </Text>
        <Price type={type} />
      </View>
      {type.benefits.length > 0 && <BulletList items={type.benefits} icon={Check} tone="good" />}
      {onJoin && <Button label="Join" aria-label={`Join ${type.name}`} onPress={onJoin} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.lg, padding: space.gutter } });
