import type { MapStatus, StartKind, Walk } from '@fitness/contract';
import { walkLengthLabel } from '@fitness/map';
import { Button, radius, space, Text, Touchable, themed } from '@fitness/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHideWalkMutation } from '@/hooks/map';
import { joinDetails } from '@/lib/format';

const KINDS: Record<StartKind, string> = {
  station: 'Station',
  busStop: 'Bus stop',
  gate: 'Gate',
  carParking: 'Car park',
  bikeParking: 'Bike stands',
};

interface WalkRowProps {
  walk: Walk;
  hidden: boolean;
  selected: boolean;
  onSelect: () => void;
}

function WalkRow({ walk, hidden, selected, onSelect }: WalkRowProps): ReactNode {
  const styles = useStyles();
  const { mutate, isPending } = useHideWalkMutation();
  const { id, name, kind, metres, hasSteps, usesPrivateWay, directions } = walk;
  const action = hidden ? 'Show' : 'Hide';
  return (
    <View style={[styles.walk, selected && styles.selected]}>
      <View style={styles.row}>
        <Touchable aria-expanded={selected} onPress={onSelect} style={styles.text}>
          <Text variant="smallStrong" tone={hidden ? 'secondary' : undefined}>
            {name}
          </Text>
          <Text variant="small" tone="secondary">
            {joinDetails(
              hidden && 'Hidden',
              KINDS[kind],
              walkLengthLabel(metres),
              hasSteps && 'steps',
              usesPrivateWay && 'private way',
            )}
          </Text>
        </Touchable>
        <Button
          compact
          kind="quiet"
          label={action}
          aria-label={`${action} the walk from ${name}`}
          busy={isPending}
          onPress={() => mutate({ id, hidden: !hidden })}
        />
      </View>
      {selected && (
        <Text variant="small" style={styles.directions}>
          {directions.join(' ')}
        </Text>
      )}
    </View>
  );
}

interface WalkListProps {
  status: MapStatus;
  selected: Walk | undefined;
  onSelect: (walk: Walk | undefined) => void;
}

/** Every walk that was found, to look at and to hide. */
export function WalkList({
  status: { map, hiddenWalks },
  selected,
  onSelect,
}: WalkListProps): ReactNode {
  const walks = [...(map?.walks ?? []), ...hiddenWalks].sort(
    (a, b) => a.metres - b.metres || a.id.localeCompare(b.id),
  );
  return walks.map((walk) => (
    <WalkRow
      key={walk.id}
      walk={walk}
      hidden={hiddenWalks.includes(walk)}
      selected={walk === selected}
      onSelect={() => onSelect(walk === selected ? undefined : walk)}
    />
  ));
}

const useStyles = themed((palette) => ({
  walk: { borderRadius: radius.field },
  selected: { backgroundColor: palette.well },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, justifyContent: 'center', padding: space.sm, borderRadius: radius.field },
  directions: { padding: space.sm, paddingTop: 0 },
}));
