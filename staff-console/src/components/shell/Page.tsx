import { space, Title, themed } from '@fitness/ui';
import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsPhone } from '@/lib/layout';
import { Actions } from './Actions';

const FORM_WIDTH = 780;

interface PageProps {
  /** The small line over the title. */
  label: string;
  title: string;
  actions?: ReactNode;
  /** For a form or a list, whose lines should not run across a whole monitor. */
  narrow?: boolean;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Page({ label, title, actions, narrow, footer, children }: PageProps): ReactNode {
  const styles = useStyles();
  const top = useRef<View>(null);
  useEffect(() => {
    document.title = `${title} · Staff console`;
  }, [title]);
  // The next Tab then goes into the page, not through the rest of the menu.
  useEffect(() => top.current?.focus(), []);
  const column = [styles.column, narrow && styles.narrow, useIsPhone() && styles.phone];
  return (
    <View style={styles.page}>
      <ScrollView keyboardShouldPersistTaps="handled" style={!!footer && styles.snug}>
        <View style={[column, styles.content]}>
          <View ref={top} tabIndex={-1} style={styles.top}>
            <Title label={label} title={title} />
            <Actions>{actions}</Actions>
          </View>
          {children}
        </View>
      </ScrollView>
      {footer && (
        <View style={styles.bar}>
          <View style={[column, styles.footer]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  page: { flex: 1 },
  // The buttons follow a short form, and stay at the bottom of a long one.
  snug: { flexGrow: 0 },
  column: { width: '100%', paddingHorizontal: space.xl },
  narrow: { maxWidth: FORM_WIDTH + 2 * space.xl },
  phone: { paddingHorizontal: space.lg },
  content: { gap: space.lg, paddingVertical: space.xl },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.md,
    outlineWidth: 0,
  },
  bar: { borderTopWidth: 1, borderColor: palette.border },
  footer: { gap: space.sm, paddingVertical: space.md },
}));
