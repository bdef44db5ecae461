import type { OpeningStatus } from '@fitness/rules';
import { Icon, radius, Sheet, space, Text, type Tone, Touchable, usePalette } from '@fitness/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const STATUS_TONES: Record<OpeningStatus['state'], Tone> = {
  open: 'good',
  closing: 'caution',
  closed: 'bad',
};

/** Whether the centre is open. A tap brings up `hours`, which are otherwise a long scroll away. */
export function StatusLine({
  status,
  hours,
}: {
  status: OpeningStatus;
  hours: ReactNode;
}): ReactNode {
  const [showing, setShowing] = useState(false);
  const tone = STATUS_TONES[status.state];
  const { text } = usePalette()[tone];
  return (
    <>
      <Touchable
        accessibilityHint="Shows the opening hours"
        onPress={() => setShowing(true)}
        style={styles.line}
      >
        <Icon glyph={Clock} color={text} />
        <View style={styles.text}>
          <Text variant="strong" tone={tone}>
            {status.label}
          </Text>
          {!!status.note && (
            <Text variant="small" tone="secondary">
              Today: {status.note}
            </Text>
          )}
        </View>
        <Icon glyph={ChevronDown} size={18} color={text} />
      </Touchable>
      {showing && (
        <Sheet title={status.label} onClose={() => setShowing(false)}>
          {/* Lets the keyboard scroll a sheet that holds only text. */}
          <View tabIndex={0} style={styles.hours}>
            {hours}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: -space.sm,
    borderRadius: radius.field,
  },
  hours: { gap: space.md },
  text: { flexShrink: 1 },
});
