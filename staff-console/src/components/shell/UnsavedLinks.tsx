import { RoundButton, radius, space, themed } from '@fitness/ui';
import { usePathname } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { DiscardQuestion } from '@/components/editor/DiscardQuestion';
import { dropDraft, useDrafts } from '@/stores/drafts';
import { MenuLink } from './MenuLink';

/** The way back to each form that was left with text in it. */
export function UnsavedLinks(): ReactNode {
  const styles = useStyles();
  const here = usePathname();
  const [asking, setAsking] = useState<string>();
  const close = (): void => setAsking(undefined);
  return Object.entries(useDrafts())
    .filter(([path]) => path !== here)
    .map(([path, { title }]) => (
      <View key={path} style={styles.unsaved}>
        <MenuLink href={path} label={`Unsaved: ${title}`} />
        <RoundButton icon={X} label={`Discard ${title}`} onPress={() => setAsking(path)} />
        {asking === path && (
          <DiscardQuestion
            what={title}
            onClose={close}
            onDiscard={() => {
              close();
              dropDraft(path);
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
