import { Button, Sheet, space, Text, themed } from '@fitness/ui';
import { usePathname } from 'expo-router';
import MenuIcon from 'lucide-react-native/icons/menu';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { CATALOGUES } from '@/components/catalogue/catalogues';
import { DiscardDialog } from '@/components/editor/DiscardDialog';
import { clearDrafts, useDraftStore } from '@/stores/drafts';
import { signOut, useIsDesk, useSessionStore } from '@/stores/session';
import { MenuLink } from './MenuLink';
import { UnsavedLinks } from './UnsavedLinks';

/** An instructor has these alone, and the bar on a narrow screen always shows them. */
const MAIN_SECTIONS = [
  { path: '/', title: 'Today' },
  { path: '/classes', title: 'Classes' },
];

const DESK_SECTIONS = [
  { path: '/swim', title: 'Swim' },
  { path: '/members', title: 'Members' },
  { path: '/import', title: 'Import' },
  { path: '/sign-in-codes', title: 'Sign-in codes' },
  ...CATALOGUES,
  { path: '/push', title: 'Push message' },
  { path: '/closure', title: 'Close a day' },
  { path: '/centre', title: 'Centre' },
  { path: '/attendance', title: 'Attendance' },
  { path: '/changes', title: 'Changes' },
];

interface LinksProps {
  sections: { path: string; title: string }[];
  onFollow?: () => void;
}

function Links({ sections, onFollow }: LinksProps): ReactNode {
  const here = `${usePathname()}/`;
  return sections.map(({ path, title }) => (
    <MenuLink
      key={path}
      href={path}
      label={title}
      current={here.startsWith(`${path}/`)}
      onPress={onFollow}
    />
  ));
}

function SignedInKey(): ReactNode {
  const styles = useStyles();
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
    <View style={styles.key}>
      <Text variant="small" tone="secondary" numberOfLines={3} style={styles.keyName}>
        Signed in as {keyName}
      </Text>
      <Button
        label="Sign out"
        kind="secondary"
        compact
        onPress={() => (unsaved ? setConfirming(true) : leave())}
      />
      {confirming && (
        <DiscardDialog what={unsaved} onDiscard={leave} onClose={() => setConfirming(false)} />
      )}
    </View>
  );
}

export function SideMenu(): ReactNode {
  const styles = useStyles();
  const isDesk = useIsDesk();
  return (
    <View role="navigation" aria-label="Menu" style={styles.side}>
      <ScrollView contentContainerStyle={styles.links}>
        <Text variant="headline" style={styles.name}>
          Staff console
        </Text>
        <Links sections={isDesk ? [...MAIN_SECTIONS, ...DESK_SECTIONS] : MAIN_SECTIONS} />
      </ScrollView>
      {/* It stays in view on a screen that is too short for the whole menu. */}
      <ScrollView style={styles.foot} contentContainerStyle={styles.links}>
        <UnsavedLinks />
        <SignedInKey />
      </ScrollView>
    </View>
  );
}

export function TopMenu(): ReactNode {
  const styles = useStyles();
  const isDesk = useIsDesk();
  const here = usePathname();
  const hasUnsaved = useDraftStore((drafts) => Object.keys(drafts).some((path) => path !== here));
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <View role="navigation" aria-label="Menu" style={styles.bar}>
      <Links sections={MAIN_SECTIONS} />
      <Button
        label={hasUnsaved ? 'More · unsaved' : 'More'}
        kind="secondary"
        icon={hasUnsaved ? undefined : MenuIcon}
        compact
        style={styles.more}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Staff console" onClose={close}>
          <View>
            <UnsavedLinks onFollow={close} />
            {isDesk && <Links sections={DESK_SECTIONS} onFollow={close} />}
            <SignedInKey />
          </View>
        </Sheet>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  side: { width: 216, backgroundColor: palette.well },
  links: { paddingHorizontal: space.md },
  foot: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '50%',
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  name: { padding: space.md },
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.md,
  },
  keyName: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    backgroundColor: palette.well,
  },
  more: { marginLeft: 'auto' },
}));
