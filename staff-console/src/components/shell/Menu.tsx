import { Button, space, Text, themed } from '@fitness/ui';
import { usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { CATALOGUES } from '@/components/catalogue/catalogues';
import { DiscardDialog } from '@/components/editor/DiscardDialog';
import { clearDrafts, useDraftStore } from '@/stores/drafts';
import { signOut, useSessionStore } from '@/stores/session';
import { MenuLink } from './MenuLink';
import { UnsavedLinks } from './UnsavedLinks';

const SECTIONS = [
  { path: '/classes', title: 'Classes' },
  { path: '/swim', title: 'Swim' },
  { path: '/members', title: 'Members' },
  ...CATALOGUES,
  { path: '/push', title: 'Push message' },
  { path: '/centre', title: 'Centre' },
  { path: '/changes', title: 'Changes' },
];

export function Menu({ atSide }: { atSide: boolean }): ReactNode {
  const styles = useStyles();
  const here = `${usePathname()}/`;
  const keyName = useSessionStore(({ name }) => name);
  const unsaved = useDraftStore((drafts) =>
    Object.values(drafts)
      .map(({ title }) => title)
      .join(', '),
  );
  const [confirming, setConfirming] = useState(false);
  const leave = (): void => {
    clearDrafts();
    signOut();
  };
  return (
    <ScrollView
      role="navigation"
      aria-label="Menu"
      style={[styles.menu, atSide && styles.side]}
      contentContainerStyle={[styles.links, !atSide && styles.across]}
    >
      {atSide && (
        <Text variant="headline" style={styles.name}>
          Staff console
        </Text>
      )}
      {SECTIONS.map(({ path, title }) => (
        <MenuLink key={path} href={path} label={title} current={here.startsWith(`${path}/`)} />
      ))}
      <UnsavedLinks />
      <View style={[styles.key, atSide ? styles.keyBelow : styles.keyBeside]}>
        <Text variant="small" tone="secondary" numberOfLines={2}>
          Signed in as {keyName}
        </Text>
        <Button
          label="Sign out"
          kind="secondary"
          compact
          onPress={() => (unsaved ? setConfirming(true) : leave())}
        />
      </View>
      {confirming && (
        <DiscardDialog what={unsaved} onDiscard={leave} onClose={() => setConfirming(false)} />
      )}
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  menu: { flexGrow: 0, flexShrink: 0, backgroundColor: palette.well },
  side: { width: 216 },
  links: { flexGrow: 1, gap: 2, padding: space.md },
  across: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { padding: space.md },
  key: { gap: space.sm, maxWidth: '100%' },
  keyBelow: { marginTop: 'auto', padding: space.md },
  keyBeside: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center' },
}));
