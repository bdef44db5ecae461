import type { Centre } from '@fitness/contract';
import type { OpeningStatus } from '@fitness/rules';
import { addressLine } from '@fitness/text';
import {
  Icon,
  type IconComponent,
  radius,
  space,
  Text,
  Touchable,
  themed,
  usePalette,
} from '@fitness/ui';
import Mail from 'lucide-react-native/icons/mail';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShare } from '@/components/share/useShare';
import { dial, openDirections, writeTo } from './contact-actions';

interface ActionProps {
  icon: IconComponent;
  label: string;
  /** For screen readers. Others see it in the status line just above. */
  detail?: string;
  main?: boolean;
  onPress: () => void;
}

function Action({ icon, label, detail, main, onPress }: ActionProps): ReactNode {
  const styles = useStyles();
  const { onFill, accent } = usePalette();
  return (
    <Touchable
      aria-label={detail ? `${label}. ${detail}` : label}
      onPress={onPress}
      style={styles.action}
    >
      <View style={[styles.disc, main && styles.mainDisc]}>
        <Icon glyph={icon} size={22} color={main ? onFill : accent.text} />
      </View>
      <Text variant="smallStrong" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The four things that most visitors came to do. */
export function QuickActions({
  centre,
  status,
}: {
  centre: Centre;
  status: OpeningStatus;
}): ReactNode {
  const styles = useStyles();
  const share = useShare();
  const summary = `${addressLine(centre)} · ${centre.phoneDisplay}`;
  return (
    <View style={styles.actions}>
      <Action
        icon={Phone}
        label="Call"
        detail={status.opens && `Opens ${status.opens}`}
        onPress={() => dial(centre.phone, centre.phoneDisplay)}
      />
      <Action icon={Mail} label="E-mail" onPress={() => writeTo(centre.email, centre.name)} />
      <Action main icon={Navigation} label="Directions" onPress={() => openDirections(centre)} />
      <Action
        icon={Share}
        label="Share"
        onPress={() => share({ title: centre.name, summary, path: '/centre' })}
      />
    </View>
  );
}

const useStyles = themed((palette) => ({
  actions: { flexDirection: 'row', marginHorizontal: -space.md },
  action: { flex: 1, alignItems: 'center', paddingVertical: space.xs, borderRadius: radius.field },
  disc: {
    marginBottom: space.xs,
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: palette.accent.tint,
  },
  mainDisc: { backgroundColor: palette.accentFill },
}));
