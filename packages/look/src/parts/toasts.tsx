import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { themed } from '../theme/themed';
import { COLUMN, palettes, radius, space } from '../theme/tokens';
import { Icon } from './Icon';
import { TONE_GLYPHS } from './Notice';
import { Tappable } from './Tappable';
import { Text } from './Text';

type ToastTone = 'good' | 'bad' | 'neutral';

interface ToastExtras {
  tone: ToastTone;
  onOpen?: () => void;
}

function Slip({ text1, text2, props, hide }: ToastConfigParams<ToastExtras>): ReactNode {
  const styles = useStyles();
  const press = (): void => {
    hide();
    props.onOpen?.();
  };
  return (
    <View role="alert" style={styles.holder}>
      <Tappable onPress={press} style={styles.slip}>
        {/* The slip is dark in both schemes. */}
        <Icon glyph={TONE_GLYPHS[props.tone]} color={palettes.dark[props.tone].text} />
        <View style={styles.words}>
          <Text variant="smallStrong" tone="onFill">
            {text1}
          </Text>
          {!!text2 && (
            <Text variant="small" tone="onFill">
              {text2}
            </Text>
          )}
        </View>
      </Tappable>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const config: ToastConfig = { slip: (params) => params.isVisible && <Slip {...params} /> };

export function Toasts(): ReactNode {
  return <Toast config={config} type="slip" topOffset={useSafeAreaInsets().top + space.md} />;
}

type Show = (title: string, detail?: string, onOpen?: () => void) => void;

function showing(tone: ToastTone, visibilityTime: number): Show {
  return (title, detail, onOpen) => {
    Toast.show({ text1: title, text2: detail, visibilityTime, props: { tone, onOpen } });
    AccessibilityInfo.announceForAccessibility([title, detail].filter(Boolean).join('. '));
  };
}

/** A passing message. An open sheet covers it, so show a sheet's own errors in a `Notice`. */
export const toast = {
  done: showing('good', 3500),
  failed: showing('bad', 6000),
  info: showing('neutral', 6000),
};

const useStyles = themed((palette) => ({
  holder: { maxWidth: COLUMN, flexShrink: 1, paddingHorizontal: space.gutter },
  slip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.bar,
    boxShadow: palette.shadow.floating,
  },
  words: { flexShrink: 1 },
}));
