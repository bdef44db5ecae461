import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { themed } from '../theme/themed';
import { COLUMN, palettes, radius, space } from '../theme/tokens';
import { TONE_ICONS } from './Callout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ToastTone = 'good' | 'bad' | 'neutral';

interface ToastExtras {
  tone: ToastTone;
  onOpen?: () => void;
}

function ToastCard({ text1, text2, props, hide }: ToastConfigParams<ToastExtras>): ReactNode {
  const styles = useStyles();
  const press = (): void => {
    hide();
    props.onOpen?.();
  };
  return (
    <View role="alert" style={styles.container}>
      <Touchable onPress={press} style={styles.card}>
        {/* The card is dark in both schemes. */}
        <Icon glyph={TONE_ICONS[props.tone]} color={palettes.dark[props.tone].text} />
        <View style={styles.text}>
          <Text variant="smallStrong" tone="onFill">
            {text1}
          </Text>
          {!!text2 && (
            <Text variant="small" tone="onFill">
              {text2}
            </Text>
          )}
        </View>
      </Touchable>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const config: ToastConfig = { card: (params) => params.isVisible && <ToastCard {...params} /> };

export function Toasts(): ReactNode {
  return <Toast config={config} type="card" topOffset={useSafeAreaInsets().top + space.md} />;
}

type ShowToast = (title: string, detail?: string, onOpen?: () => void) => void;

function createToast(tone: ToastTone, visibilityTime: number): ShowToast {
  return (title, detail, onOpen) => {
    Toast.show({ text1: title, text2: detail, visibilityTime, props: { tone, onOpen } });
    AccessibilityInfo.announceForAccessibility([title, detail].filter(Boolean).join('. '));
  };
}

/** A short-lived message. An open sheet covers it, so show a sheet's own errors in a `Callout`. */
export const toast = {
  success: createToast('good', 3500),
  error: createToast('bad', 6000),
  info: createToast('neutral', 6000),
};

const useStyles = themed((palette) => ({
  container: { maxWidth: COLUMN, flexShrink: 1, paddingHorizontal: space.gutter },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.bar,
    boxShadow: palette.shadow.floating,
  },
  text: { flexShrink: 1 },
}));
