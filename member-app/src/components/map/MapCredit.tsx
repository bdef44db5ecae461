import { space, Text, Touchable } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openFirst } from '@/device/links';
import { bundledMap } from '@/lib/bundled-map';

const LICENCE = 'https://www.openstreetmap.org/copyright';

/** OpenStreetMap asks that its credit link to its licence. The sample map holds none of its data. */
export function MapCredit(): ReactNode {
  const { attribution, sample } = bundledMap;
  const words = (
    <Text variant="caption" tone="secondary" style={[styles.words, !sample && styles.underlined]}>
      {attribution}
    </Text>
  );
  if (sample) return words;
  return (
    <Touchable role="link" onPress={() => openFirst([LICENCE])} style={styles.link}>
      {words}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-end', justifyContent: 'center' },
  words: { paddingHorizontal: space.lg, paddingVertical: space.sm, textAlign: 'right' },
  underlined: { textDecorationLine: 'underline' },
});
