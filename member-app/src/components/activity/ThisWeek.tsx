import type { WeekTotals } from '@fitness/contract';
import { totalsOfWeek, weekStartOf } from '@fitness/rules';
import { Card, space, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { progressLabel } from './labels';
import { Ring } from './Ring';

export function ThisWeek({ weeks, now }: { weeks: WeekTotals[]; now: number }): ReactNode {
  const week = totalsOfWeek(weeks, weekStartOf(now));
  const count = `${week.activeMinutes}/${week.goalMinutes}`;
  const figures = (
    <>
      <Text variant="title">{count}</Text>
      <Text variant="small" tone="secondary" style={styles.centred}>
        minutes this week
      </Text>
    </>
  );
  // The ring has room for seven characters at the usual size. More than that goes under it.
  const fits = Math.max(count.length, 7) * useWindowDimensions().fontScale <= 7;
  return (
    <Card style={styles.card}>
      <Ring week={week} size={fits ? 200 : 120}>
        {fits && figures}
      </Ring>
      {!fits && figures}
      <Text variant="smallStrong" style={[styles.centred, styles.progress]}>
        {progressLabel(week)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.xl },
  centred: { textAlign: 'center' },
  progress: { marginTop: space.lg },
});
