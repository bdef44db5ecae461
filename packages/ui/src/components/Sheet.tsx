import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../theme/themed';
import { COLUMN, radius, space } from '../theme/tokens';
import { RoundButton } from './RoundButton';
import { Text } from './Text';
import { useTapGuard } from './useTapGuard';

export interface SheetProps {
  title: string;
  /** The close button, the backdrop, Escape or Android's back. */
  onClose: () => void;
  children?: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
}

/**
 * A bottom sheet on a phone and a centred dialog in a wide window, open while it is rendered.
 * It is React Native's Modal because Paper's does not hold the keyboard's focus.
 */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width > COLUMN;
  // A bottom sheet's buttons can appear under the finger that opened it.
  const guarded = useTapGuard(false, { onMount: !wide });
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, wide && styles.centred, { paddingTop: insets.top + space.xl }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, wide ? styles.dialog : { paddingBottom: insets.bottom + space.lg }]}
        >
          <View style={styles.header}>
            <Text variant="headline" level={2} style={styles.title}>
              {title}
            </Text>
            <RoundButton icon={X} label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {footer && <View style={[styles.footer, guarded && styles.guarded]}>{footer}</View>}
        </View>
        {/* Last, so that the focus starts inside the sheet. */}
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed((palette) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  dialog: { borderRadius: radius.sheet, paddingBottom: space.gutter, marginBottom: space.xl },
  header: { flexDirection: 'row', gap: space.md, padding: space.gutter, paddingBottom: space.sm },
  title: { flex: 1, alignSelf: 'center' },
  body: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.xs },
  guarded: { pointerEvents: 'none' },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.lg },
}));
