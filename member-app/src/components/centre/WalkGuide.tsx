import type { Centre } from '@fitness/contract';
import { space, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Walks } from '@/hooks/walks';
import { StartRow } from './StartRow';
import { noteFor } from './TravelNote';
import { WalkDirections } from './WalkDirections';

const NO_STARTS = {
  walk: 'a gate',
  cycle: 'a bike stand',
  transit: 'a stop or station',
  drive: 'a car park',
};

/** The starting points for the way of travelling, the staff's note on it, and the chosen walk. */
export function WalkGuide({ centre, walks }: { centre: Centre; walks: Walks }): ReactNode {
  const { mode, offered, chosen, choose, hasAny } = walks;
  const note = noteFor(centre, mode);
  if (!hasAny && !note) return null;
  return (
    <>
      {offered.length > 0 && (
        <View role="radiogroup" aria-label="Where your walk starts" style={styles.starts}>
          {offered.map((each) => (
            <StartRow
              key={each.walk.id}
              {...each}
              checked={each === chosen}
              onPress={() => choose(each.walk)}
            />
          ))}
        </View>
      )}
      <View style={styles.details}>
        {!!note && (
          <Text selectable tone="secondary">
            {note}
          </Text>
        )}
        {chosen && <WalkDirections {...chosen} />}
        {!chosen && !note && (
          <Text tone="secondary">The map has no walk from {NO_STARTS[mode]}.</Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  starts: { paddingHorizontal: 6 },
  details: { gap: space.md, padding: space.lg, paddingTop: space.md },
});
