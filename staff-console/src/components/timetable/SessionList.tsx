import type { Slot } from '@fitness/rules';
import { momentLabel } from '@fitness/time';
import { Button, Text } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SHOWN_AT_FIRST = 5;

interface SessionListProps {
  sessions: (Slot & { id: string; name: string })[];
  /** How many there are, if `sessions` is only the soonest. */
  total?: number;
}

/** The sessions that an action will change, soonest first. */
export function SessionList({ sessions, total = sessions.length }: SessionListProps): ReactNode {
  const [showingAll, setShowingAll] = useState(false);
  const sorted = [...sessions].sort((a, b) => a.startsAt.localeCompare(b.startsAt));
  const shown = showingAll ? sorted : sorted.slice(0, SHOWN_AT_FIRST);
  if (total === 0) return null;
  return (
    <View>
      <View role="list">
        {shown.map(({ id, name, startsAt }) => (
          <Text key={id} role="listitem" variant="small">
            {momentLabel(startsAt)} · <Text variant="smallStrong">{name}</Text>
          </Text>
        ))}
      </View>
      {shown.length < sorted.length ? (
        <Button
          label={`and ${total - shown.length} more`}
          kind="quiet"
          compact
          style={styles.more}
          onPress={() => setShowingAll(true)}
        />
      ) : (
        total > shown.length && <Text variant="small">and {total - shown.length} more</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'flex-start' } });
