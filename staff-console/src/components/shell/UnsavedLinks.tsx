import { RoundButton, radius, space, themed } from '@fitness/ui';
import { usePathname } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { DiscardDialog } from '@/components/editor/DiscardDialog';
import { removeDraft, useDraftStore } from '@/stores/drafts';
import { MenuLink } from './MenuLink';

/** The way back to each form that was left with text in it. */
export function UnsavedLinks({ onFollow }: { onFollow?: () => void }): ReactNode {
  const styles = useStyles();
  const here = usePathname();
  const [confirming, setConfirming] = useState<string>();
  const close = (): void => setConfirming(undefined);
  return Object.entries(useDraftStore())
    .filter(([path]) => path !== here)
    .map(([path, { title }]) => (
      <View key={path} style={styles.unsaved}>
        <MenuLink href={path} label={`Unsaved: ${title}`} onPress={onFollow} />
        <RoundButton icon={X} label={`Discard ${title}`} onPress={() => setConfirming(path)} />
        {confirming === path && (
          <DiscardDialog
            what={title}
            onClose={close}
            onDiscard={() => {
              close();
              removeDraft(path);
            }}
          />
        )}
      </View>
    ));
}

const useStyles = themed((palette) => ({
  unsaved: {
    maxWidth: 320,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.caution.tint,
  },
}));
