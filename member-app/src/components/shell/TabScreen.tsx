import { space, TARGET, Text, Title, type TitleProps, themed, useLargeText } from '@fitness/ui';
import { useScrollToTop } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DemoBadge } from './DemoBadge';
import { OfflineBanner, type Queries } from './OfflineBanner';
import { Page } from './Page';
import { TAB_BAR_CLEARANCE } from './TabBar';
import { useRefresh } from './useRefresh';

export interface TabScreenProps extends TitleProps {
  /** They drive pull to refresh and the offline banner. */
  queries?: Queries;
  /** Anything else to do on a refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Round buttons, at the top right. */
  tools?: ReactNode;
  /** Stays at the top while the rest scrolls, as a date strip does. */
  pinned?: ReactNode;
  children?: ReactNode;
}

/** On a shorter screen, or with larger text, the title scrolls away to leave the list its room. */
const FIXED_TITLE_MIN_HEIGHT = 720;

/** The frame of a tab: its title, then its children in a column that scrolls clear of the bar. */
export function TabScreen(props: TabScreenProps): ReactNode {
  const { label, title, accent, queries = [], onRefresh, tools, pinned, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refresh = useRefresh(queries, onRefresh);
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  const { height, fontScale } = useWindowDimensions();
  const large = useLargeText();
  const topLineIsFixed = !!pinned && !large;
  const titleIsFixed = topLineIsFixed && height / fontScale >= FIXED_TITLE_MIN_HEIGHT;

  const topLine = (
    <View style={styles.topLine}>
      <Text variant="label" tone="secondary" style={styles.label}>
        {!large && label}
      </Text>
      <DemoBadge />
      {tools}
      {refresh.button}
    </View>
  );
  const heading = (
    <View style={styles.heading}>
      <Title label={large ? label : undefined} title={title} accent={accent} />
    </View>
  );
  const bar = (
    <View style={styles.pinned}>
      {pinned}
      <OfflineBanner queries={queries} />
    </View>
  );
  return (
    <Page name={[title, accent].join(' ').trim()}>
      {/* Android drops taps on a sticky header after a scroll, so controls stay outside it. */}
      <View style={{ paddingTop: insets.top }}>
        {topLineIsFixed && topLine}
        {titleIsFixed && heading}
        {!!pinned && bar}
      </View>
      <ScrollView
        ref={scroller}
        // Lets the keyboard scroll a day that holds only text.
        tabIndex={0}
        contentContainerStyle={{ paddingBottom: insets.bottom + TAB_BAR_CLEARANCE }}
        stickyHeaderIndices={pinned ? undefined : [1]}
        refreshControl={refresh.control}
        keyboardShouldPersistTaps="handled"
      >
        <View>
          {!topLineIsFixed && topLine}
          {!titleIsFixed && heading}
        </View>
        <View>{!pinned && bar}</View>
        <View style={styles.body}>{children}</View>
      </ScrollView>
    </Page>
  );
}

const useStyles = themed((palette) => ({
  heading: { paddingHorizontal: space.gutter },
  topLine: {
    minHeight: TARGET,
    marginTop: space.md,
    paddingHorizontal: space.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  label: { flex: 1 },
  pinned: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: palette.page,
  },
  body: { gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.xs },
}));
