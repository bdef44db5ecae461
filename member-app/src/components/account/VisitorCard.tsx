import { Button, Card, space, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openSignIn } from '@/lib/navigation';

export function VisitorCard(): ReactNode {
  return (
    <Card style={styles.card}>
      <Text variant="headline">Save your space</Text>
      <Text tone="secondary">
        Sign in to book classes, join a waitlist and manage your membership.
      </Text>
      <Button label="Sign in" onPress={openSignIn} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.gutter },
  button: { marginTop: space.sm },
});
