import type { MembershipType } from '@fitness/contract';
import { Button, type ButtonProps, Card, space, Text } from '@fitness/ui';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BulletList } from '@/components/shell/BulletList';
import { Price } from './Price';

interface PlanCardProps {
  type: MembershipType;
  /** Absent where the member can neither join nor renew with it. */
  action?: Pick<ButtonProps, 'label' | 'aria-label' | 'onPress'>;
}

export function PlanCard({ type, action }: PlanCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="heading" level={2}>
          {type.name}
        </Text>
        <Price type={type} />
      </View>
      {type.benefits.length > 0 && <BulletList items={type.benefits} icon={Check} tone="good" />}
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.lg, padding: space.gutter } });
