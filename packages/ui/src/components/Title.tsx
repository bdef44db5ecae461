import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import { themed } from '../theme/themed';
import { space, typeface } from '../theme/tokens';
import { Text } from './Text';

export interface TitleProps {
  /** The small uppercase line above. */
  label?: string;
  title: string;
  /** The title's last word, in accent italic: `title="Find a" accent="class"`. */
  accent?: string;
}

export function Title({ label, title, accent }: TitleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      {!!label && (
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      )}
      <Text variant="title" level={1}>
        {title}
        {!!accent && <NativeText style={styles.accent}> {accent}</NativeText>}
      </Text>
    </View>
  );
}

/** A heading over a part of a screen. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={useStyles().section}>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  block: { flexShrink: 1, gap: 2 },
  // Libre Caslon Text draws larger than Libre Caslon Display at the same size.
  accent: { fontFamily: typeface.serifItalic, fontSize: 33, color: palette.accentDisplay },
  section: { gap: space.md, paddingTop: space.sm },
}));
