import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/themed';
import { radius, space, type Tone } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  accent: Info,
  good: CircleCheck,
  caution: TriangleAlert,
  bad: CircleAlert,
};

export interface CalloutProps {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Read out when it appears or changes. A `bad` callout always is. */
  announce?: boolean;
  /** An action, under the text. */
  children?: ReactNode;
}

export function Callout(props: CalloutProps): ReactNode {
  const { title, detail, tone = 'neutral', icon, announce = tone === 'bad', children } = props;
  const { text, tint } = usePalette()[tone];
  // A browser reads out the `alert` role by itself; a phone has to be asked.
  useEffect(() => {
    if (announce) AccessibilityInfo.announceForAccessibility(title);
  }, [announce, title]);
  return (
    <View role={announce ? 'alert' : undefined} style={[styles.callout, { backgroundColor: tint }]}>
      <Icon glyph={icon ?? TONE_ICONS[tone]} size={19} color={text} />
      <View style={styles.text}>
        <Text variant="smallStrong" tone={tone}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" tone={tone}>
            {detail}
          </Text>
        )}
        {children && <View style={styles.action}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: 10, padding: space.md, borderRadius: radius.field },
  text: { flex: 1 },
  action: { alignItems: 'flex-start', gap: space.sm, paddingTop: space.sm },
});
