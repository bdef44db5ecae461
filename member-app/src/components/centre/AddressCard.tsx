import type { Centre } from '@fitness/contract';
import { coordinatesText } from '@fitness/map';
import { addressLine, eircodeLabel } from '@fitness/text';
import { Card, Icon, radius, space, Text, Touchable, usePalette } from '@fitness/ui';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { copy } from '@/device/clipboard';
import { CopyButton } from './CopyButton';

interface CopyTextProps {
  what: string;
  value: string;
  quiet?: boolean;
}

function CopyText({ what, value, quiet }: CopyTextProps): ReactNode {
  return (
    <Touchable
      aria-label={`Copy ${what} ${value}`}
      onPress={() => copy(what, value)}
      style={styles.copy}
    >
      <Text
        variant={quiet ? 'small' : 'smallStrong'}
        tone={quiet ? 'secondary' : undefined}
        style={styles.value}
      >
        {quiet ? value : `${what} ${value}`}
      </Text>
      <Icon glyph={Copy} size={13} color={usePalette().secondary} />
    </Touchable>
  );
}

export function AddressCard({ centre }: { centre: Centre }): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.address}>
        <Text selectable variant="strong" style={styles.lines}>
          {centre.address}
        </Text>
        <CopyButton what="Address" value={addressLine(centre)} />
      </View>
      <View style={styles.codes}>
        {!!centre.eircode && <CopyText what="Eircode" value={eircodeLabel(centre.eircode)} />}
        <CopyText quiet what="Coordinates" value={coordinatesText(centre, ', ')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
  address: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { flex: 1, minWidth: 0 },
  codes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gutter },
  copy: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.field,
  },
  value: { flexShrink: 1 },
});
