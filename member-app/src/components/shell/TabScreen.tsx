import { space, TARGET, Text, Title, type TitleProps, themed } from '@fitness/ui';
import { useScrollToTop } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DemoBadge } from './DemoBadge';
import { OfflineBanner, type Queries } from './OfflineBanner';
import { Page } from './Page';
import { TAB_BAR_CLEARANCE } from './TabBar';
import { useRefresh } from './useRefresh';

interface TabScreenProps extends TitleProps {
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

/** The frame of a tab: its title, then its children in a column that scrolls clear of the bar. */
export function TabScreen(props: TabScreenProps): ReactNode {
  const { label, title, accent, queries = [], onRefresh, tools, pinned, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refresh = useRefresh(queries, onRefresh);
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  return (
    <Page name={[title, accent].join(' ').trim()}>
      <ScrollView
        ref={scroller}
        style={{ marginTop: insets.top }}
        contentContainerStyle={{ paddingBottom: insets.bottom + TAB_BAR_CLEARANCE }}
        stickyHeaderIndices={[1]}
        refreshControl={refresh.control}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.head}>
          <View style={styles.topLine}>
            <Text variant="label" tone="secondary" style={styles.label}>
              {label}
            </Text>
            <DemoBadge />
            {tools}
            {refresh.button}
          </View>
          <Title title={title} accent={accent} />
        </View>
        <View>
          <View style={styles.pinned}>
            {pinned}
            <OfflineBanner queries={queries} />
          </View>
        </View>
        <View style={styles.body}>{children}</View>
      </ScrollView>
    </Page>
  );
}

const useStyles = themed((palette) => ({
  head: { paddingHorizontal: space.gutter, paddingTop: space.md },
  topLine: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  pinned: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: palette.page,
  },
  body: { gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.xs },
}));
