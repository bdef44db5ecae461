import { space, TARGET, Text, Touchable } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openFirst } from '@/device/links';
import type { DisplayedMap } from '@/hooks/map';

const LICENCE = 'https://www.openstreetmap.org/copyright';

/** OpenStreetMap asks that its credit link to its licence. The sample map holds none of its data. */
export function MapCredit({ map }: { map: DisplayedMap }): ReactNode {
  const { attribution, sample } = map;
  const text = (
    <Text
      variant="caption"
      tone="secondary"
      maxFontSizeMultiplier={1.2}
      style={[styles.text, !sample && styles.underlined]}
    >
      {attribution}
    </Text>
  );
  if (sample) return <View style={styles.credit}>{text}</View>;
  return (
    <Touchable role="link" onPress={() => openFirst([LICENCE])} style={styles.credit}>
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  credit: { alignSelf: 'flex-end', justifyContent: 'center', minHeight: TARGET, flexShrink: 1 },
  text: { paddingHorizontal: space.lg, paddingVertical: space.sm, textAlign: 'right' },
  underlined: { textDecorationLine: 'underline' },
});
