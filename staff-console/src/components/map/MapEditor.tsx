import type { Centre, CentreMap, MapStatus } from '@fitness/contract';
import { coordinatesText } from '@fitness/map';
import { PickerField, Segmented, space, Text } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MapPicture } from './MapPicture';
import { useFormPins } from './pins';
import { WalkList } from './WalkList';

const VIEWS = [
  { value: 'close', label: 'Near the entrance' },
  { value: 'whole', label: 'Whole map' },
] as const;

interface MapEditorProps {
  centre: Centre;
  map: CentreMap;
  status: MapStatus;
}

/** The picture, on which a tap fills in a pin's coordinates in the form, and its walks. */
export function MapEditor({ centre, map, status }: MapEditorProps): ReactNode {
  const form = useFormContext();
  const pins = useFormPins();
  const [view, setView] = useState<'close' | 'whole'>('close');
  const [field, setField] = useState('entrance');
  const [walkId, setWalkId] = useState<string>();
  const placing = pins.find((pin) => pin.field === field) ?? pins[0];
  const walks = [...map.walks, ...status.hiddenWalks];
  const walk = walks.find(({ id }) => id === walkId);
  return (
    <View style={styles.columns}>
      <View style={styles.picture}>
        <MapPicture
          map={map}
          closeTo={view === 'close' ? centre : undefined}
          pins={pins}
          walk={walk}
          onPick={(at) =>
            form.setValue(placing.field, coordinatesText(at, ', '), { shouldValidate: true })
          }
        />
        <Text variant="caption" tone="secondary">
          {map.attribution}
        </Text>
        <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
      </View>
      <View style={styles.side}>
        <PickerField
          label="A tap on the map places"
          hint="Then Save. Add a room below to give it a pin"
          options={pins.map((pin) => ({ value: pin.field, label: pin.label }))}
          value={placing.field}
          onChange={setField}
        />
        {walks.length > 0 && (
          <>
            <Text variant="smallStrong" level={3}>
              Walks to the entrance
            </Text>
            <ScrollView style={styles.walks}>
              <WalkList
                status={status}
                selected={walk}
                onSelect={(next) => {
                  setWalkId(next?.id);
                  if (next) setView('whole');
                }}
              />
            </ScrollView>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  picture: { flexGrow: 4, flexShrink: 1, flexBasis: 340, gap: space.sm },
  side: { flexGrow: 1, flexShrink: 1, flexBasis: 290, gap: space.sm },
  walks: { maxHeight: 330, marginHorizontal: -space.sm },
});
