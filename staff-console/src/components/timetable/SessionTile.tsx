import type { SwimSession } from '@fitness/contract';
import { spanLabel } from '@fitness/time';
import { Card, Pill, type PillProps, radius, space, Text } from '@fitness/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

/** What a class and a swim session have in common. */
export type Session = Pick<SwimSession, 'id' | 'seriesId' | 'startsAt' | 'durationMin' | 'status'>;

export interface Tile {
  session: Session;
  name: string;
  detail: string | null;
  state?: PillProps;
}

type SessionTileProps = Tile & { path: string; style: StyleProp<ViewStyle> };

export function SessionTile({
  session,
  name,
  detail,
  state,
  path,
  style,
}: SessionTileProps): ReactNode {
  const pill: PillProps | undefined =
    session.status === 'cancelled' ? { label: 'Cancelled', tone: 'bad' } : state;
  return (
    <Card onPress={() => router.push(`${path}/${session.id}`)} style={[styles.tile, style]}>
      <Text variant="caption" tone="secondary">
        {spanLabel(session)}
      </Text>
      <Text variant="smallStrong" numberOfLines={3}>
        {name}
      </Text>
      {!!detail && (
        <Text variant="small" tone="secondary" numberOfLines={4}>
          {detail}
        </Text>
      )}
      {pill && <Pill {...pill} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: space.xs, padding: space.md, borderRadius: radius.field },
});
