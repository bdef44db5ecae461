import type { WeekTotals } from '@fitness/contract';
import { totalsOfWeek, weekStartOf } from '@fitness/rules';
import { Card, Icon, space, Text, usePalette } from '@fitness/ui';
import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { progressLabel } from './labels';
import { Ring } from './Ring';

export function ActivityCard({ weeks, now }: { weeks: WeekTotals[]; now: number }): ReactNode {
  const { accent, secondary } = usePalette();
  const week = totalsOfWeek(weeks, weekStartOf(now));
  return (
    <Card onPress={() => router.push('/activity')} style={styles.card}>
      <Ring week={week} size={48}>
        <Icon glyph={Activity} size={18} color={accent.text} />
      </Ring>
      <View style={styles.text}>
        <Text variant="strong">{`${week.activeMinutes}/${week.goalMinutes} minutes this week`}</Text>
        <Text variant="small" tone="secondary">
          {progressLabel(week)}
        </Text>
      </View>
      <Icon glyph={ChevronRight} size={18} color={secondary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
