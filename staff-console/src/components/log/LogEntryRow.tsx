import type { StaffLogEntry } from '@fitness/contract';
import { Button, space, Text } from '@fitness/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Actions } from '@/components/shell/Actions';
import { formatDateTime, joinDetails, NO_NAME } from '@/lib/format';
import { describeChange } from './describe-change';

const SHORTENED_TO = 160;

export function LogEntryRow({ entry }: { entry: StaffLogEntry }): ReactNode {
  const { action, target, path, member, keyName, at } = entry;
  const [expanded, setExpanded] = useState(false);
  const changes = entry.changes.map(describeChange);
  const isShortened = (text: string): boolean => !expanded && text.length > SHORTENED_TO;
  const subject = joinDetails(member && (member.name ?? NO_NAME), target);
  const href = member ? `/members/${member.id}` : path;
  return (
    <View role="group" aria-label={action} style={styles.row}>
      <View style={styles.text}>
        <Text variant="strong">{action}</Text>
        {!!subject && <Text>{subject}</Text>}
        {changes.map((text) => (
          <Text key={text} variant="small">
            {isShortened(text) ? `${text.slice(0, SHORTENED_TO)}…` : text}
          </Text>
        ))}
        <Text variant="small" tone="secondary">
          {joinDetails(keyName, formatDateTime(at))}
        </Text>
        {changes.some(isShortened) && (
          <Actions>
            <Button
              label="Show in full"
              kind="secondary"
              compact
              onPress={() => setExpanded(true)}
            />
          </Actions>
        )}
      </View>
      {href && (
        <Button
          label="Open"
          aria-label={`Open ${subject || action}`}
          kind="quiet"
          compact
          onPress={() => router.push(href)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  text: { flex: 1, gap: 2 },
});
