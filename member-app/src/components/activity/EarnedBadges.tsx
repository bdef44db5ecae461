import { useNow } from '@fitness/client/react';
import { type Badge, badge, GOAL_MINUTES } from '@fitness/contract';
import {
  BUSY_WEEK_WORKOUTS,
  lastEarned,
  STREAK_WEEKS,
  weekStartOf,
  withBadges,
} from '@fitness/rules';
import { dayLabel, inDublin } from '@fitness/time';
import { type IconComponent, Pill, Row, RowGroup, Section } from '@fitness/ui';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type HealthReading, useUploadedWeeksQuery } from '@/hooks/activity';

const BADGES: Record<Badge, { icon: IconComponent; how: string }> = {
  'Goal met': { icon: Target, how: `${GOAL_MINUTES} active minutes in a week` },
  'Streak 4': { icon: Flame, how: `Your goal, ${STREAK_WEEKS} weeks in a row` },
  '10 workouts': { icon: Dumbbell, how: `${BUSY_WEEK_WORKOUTS} workouts in one week` },
};

/** Those that the centre has stored, and those that this phone's workouts earn. */
export function EarnedBadges({ reading }: { reading: HealthReading | undefined }): ReactNode {
  const now = useNow();
  const stored = useUploadedWeeksQuery().data?.weeks ?? [];
  const weeks = [...stored, ...withBadges(Array.isArray(reading) ? reading : [])];
  if (weeks.length === 0) return null;
  return (
    <Section title="Badges">
      <RowGroup>
        {badge.options.map((name) => {
          const { icon, how } = BADGES[name];
          const earned = lastEarned(weeks, name);
          const when =
            earned === weekStartOf(now)
              ? 'This week'
              : earned && `Week of ${dayLabel(earned, inDublin(now).date)}`;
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
  );
}
