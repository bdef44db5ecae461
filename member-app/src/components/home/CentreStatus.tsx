import { openingStatus } from '@fitness/rules';
import { Icon, radius, space, Text, Touchable, themed, usePalette } from '@fitness/ui';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { STATUS_TONES } from '@/components/centre/StatusLine';
import { useCentreQuery } from '@/hooks/centre';

/** The centre's name, and whether it is open. A tap opens the Centre tab. */
export function CentreStatus({ now }: { now: number }): ReactNode {
  const styles = useStyles();
  const { secondary } = usePalette();
  const centre = useCentreQuery().data?.centre;
  if (!centre) return null;
  const { state, label } = openingStatus(centre, now);
  return (
    <Touchable role="link" onPress={() => router.navigate('/centre')} style={styles.row}>
      <Icon glyph={MapPin} color={secondary} />
      <View style={styles.text}>
        <Text variant="smallStrong">{centre.name}</Text>
        <Text variant="small" tone={STATUS_TONES[state]}>
          {label}
        </Text>
      </View>
      <Icon glyph={ChevronRight} size={18} color={secondary} />
    </Touchable>
  );
}

const useStyles = themed((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: palette.well,
  },
  text: { flex: 1 },
}));
