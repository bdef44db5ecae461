import { type Badge, badge, GOAL_MINUTES, type WeekTotals } from '@fitness/contract';
import {
  BUSY_WEEK_WORKOUTS,
  STREAK_WEEKS,
  totalsOfWeek,
  weekStartOf,
  withBadges,
} from '@fitness/rules';
import { dayLabel } from '@fitness/time';
import { Card, type IconComponent, Pill, Row, RowGroup, Section, space, Text } from '@fitness/ui';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { progressLabel } from './labels';
import { Ring } from './Ring';

const BADGES: Record<Badge, { icon: IconComponent; how: string }> = {
  'Goal met': { icon: Target, how: `${GOAL_MINUTES} active minutes in a week` },
  'Streak 4': { icon: Flame, how: `Your goal, ${STREAK_WEEKS} weeks in a row` },
  '10 workouts': { icon: Dumbbell, how: `${BUSY_WEEK_WORKOUTS} workouts in one week` },
};

export function ThisWeek({ weeks, now }: { weeks: WeekTotals[]; now: number }): ReactNode {
  const week = totalsOfWeek(weeks, weekStartOf(now));
  const newestFirst = withBadges(weeks).reverse();
  return (
    <>
      <Card style={styles.card}>
        <Ring week={week} size={200}>
          <Text variant="title">{`${week.activeMinutes}/${week.goalMinutes}`}</Text>
          <Text variant="small" tone="secondary" maxFontSizeMultiplier={1.4}>
            minutes this week
          </Text>
        </Ring>
        <Text variant="smallStrong" style={styles.progress}>
          {progressLabel(week)}
        </Text>
      </Card>
      <Section title="Badges">
        <RowGroup>
          {badge.options.map((name) => {
            const { icon, how } = BADGES[name];
            const earned = newestFirst.find(({ badges }) => badges.includes(name))?.weekStart;
            const when =
              earned === week.weekStart ? 'This week' : earned && `Week of ${dayLabel(earned)}`;
            return (
              <Row
                key={name}
                icon={icon}
                title={name}
                detail={when ?? how}
                end={
                  <View>
                    {earned ? <Pill label="Earned" tone="good" /> : <Pill label="Not yet" />}
                  </View>
                }
              />
            );
          })}
        </RowGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.lg, paddingVertical: space.xl },
  progress: { textAlign: 'center' },
});
