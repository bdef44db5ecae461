import { radius, space, TARGET, Title, type TitleProps, themed, useLargeText } from '@fitness/ui';
import type { Href } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from './BackButton';
import { DemoBadge } from './DemoBadge';
import { OfflineBanner, type Queries } from './OfflineBanner';
import { Page } from './Page';
import { useRefresh } from './useRefresh';

interface DetailScreenProps extends TitleProps {
  /** Where Back goes when the screen was opened from a link. */
  parent: Href;
  /** A `Hero`, drawn behind the round buttons. */
  hero?: ReactNode;
  /** A round share button, at the top right. */
  share?: ReactNode;
  /** The screen's action, in a bar fixed to the bottom. */
  footer?: ReactNode;
  /** They drive pull to refresh and the offline banner. */
  queries?: Queries;
  /** Anything else to do on a refresh. */
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

const BAR_HEIGHT = TARGET + 2 * space.md;
const HERO_HEIGHT = 190;

/** The frame of every screen above the tabs. */
export function DetailScreen(props: DetailScreenProps): ReactNode {
  const { label, title, accent, parent, share, footer, queries = [], children } = props;
  // With large text, the picture and a footer would leave no room for the page.
  const hero = useLargeText() && footer ? undefined : props.hero;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refresh = useRefresh(queries, props.onRefresh);
  const [scrolled, setScrolled] = useState(false);
  const barTurnsAt = hero ? HERO_HEIGHT - BAR_HEIGHT - radius.sheet : 0;
  return (
    <Page name={[title, accent].join(' ').trim()}>
      <View style={[styles.bar, scrolled && styles.solid, { paddingTop: insets.top + space.md }]}>
        <BackButton parent={parent} />
        <View style={styles.tools}>
          <DemoBadge />
          {refresh.button}
          {share}
        </View>
      </View>
      <ScrollView
        // Lets the keyboard scroll a page that holds only text.
        tabIndex={0}
        refreshControl={refresh.control}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > barTurnsAt)}
        contentContainerStyle={{ paddingBottom: space.xl + (footer ? 0 : insets.bottom) }}
      >
        <View style={{ height: insets.top + (hero ? HERO_HEIGHT : BAR_HEIGHT) }}>{hero}</View>
        <View style={[styles.body, !!hero && styles.overHero]}>
          <Title label={label} title={title} accent={accent} />
          <OfflineBanner queries={queries} />
          {children}
        </View>
      </ScrollView>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, space.lg) }]}>
          {footer}
        </View>
      )}
    </Page>
  );
}

const useStyles = themed((palette) => ({
  bar: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: space.gutter,
    paddingBottom: space.md,
    pointerEvents: 'box-none',
  },
  solid: {
    backgroundColor: palette.page,
    borderBottomWidth: 1,
    borderColor: palette.border,
    pointerEvents: 'auto',
  },
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  body: { gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.xs },
  overHero: {
    marginTop: -radius.sheet,
    paddingTop: space.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.page,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
}));
