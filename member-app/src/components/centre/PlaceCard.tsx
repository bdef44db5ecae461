import type { Centre } from '@fitness/contract';
import { coordinatesText } from '@fitness/map';
import { addressLine, eircodeLabel } from '@fitness/text';
import { Card, Icon, radius, space, Text, Touchable, themed, usePalette } from '@fitness/ui';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MapCredit } from '@/components/map/MapCredit';
import { MapPreview } from '@/components/map/MapPreview';
import { copy } from '@/device/clipboard';
import { useEntrancePin } from '@/hooks/centre';
import { CopyButton } from './CopyButton';

function CopyTile({ what, value }: { what: string; value: string }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Copy ${what} ${value}`}
      onPress={() => copy(what, value)}
      style={styles.tile}
    >
      <View style={styles.tileHead}>
        <Text variant="caption" tone="secondary">
          {what}
        </Text>
        <Icon glyph={Copy} size={13} color={usePalette().secondary} />
      </View>
      <Text variant="smallStrong">{value}</Text>
    </Touchable>
  );
}

/** The map over the address. Where the map would be wrong, the address stands alone. */
export function PlaceCard({ centre }: { centre: Centre }): ReactNode {
  const styles = useStyles();
  const pin = useEntrancePin(centre);
  return (
    <Card flush>
      {pin && <MapPreview centre={centre} pin={pin} />}
      {pin && <MapCredit />}
      <View style={[styles.details, pin && styles.underMap]}>
        <View style={styles.address}>
          <Text selectable variant="strong" style={styles.lines}>
            {centre.address}
          </Text>
          <CopyButton what="Address" value={addressLine(centre)} />
        </View>
        <View style={styles.tiles}>
          {!!centre.eircode && <CopyTile what="Eircode" value={eircodeLabel(centre.eircode)} />}
          <CopyTile what="Coordinates" value={coordinatesText(centre, ', ')} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = themed((palette) => ({
  details: { gap: space.md, padding: space.lg },
  underMap: { paddingTop: 0 },
  address: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { flex: 1, minWidth: 0 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: palette.well,
  },
  tileHead: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
}));
