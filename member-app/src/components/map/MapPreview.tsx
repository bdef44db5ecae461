import { COLUMN, Icon, radius, space, Touchable } from '@fitness/ui';
import { router } from 'expo-router';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DisplayedMap } from '@/hooks/map';
import { MapLayers } from './MapLayers';
import { focusOf, type MapMarks } from './marks';
import { SCALE_BAR_INSET, ScaleBar } from './ScaleBar';
import { useMapCamera } from './useMapCamera';

const HEIGHT = 280;
/** The scale bar and the expand button are both along the bottom. */
const INSETS = { top: 0, right: 0, bottom: SCALE_BAR_INSET + space.xs, left: 0 };

/** The part of the map that holds the entrance and the chosen walk. A tap opens all of it. */
export function MapPreview({ map, marks }: { map: DisplayedMap; marks: MapMarks }): ReactNode {
  const column = Math.min(COLUMN, useWindowDimensions().width);
  const [width, setWidth] = useState(column - 2 * (space.gutter + 1));
  const frame = useMemo(() => ({ width, height: HEIGHT }), [width]);
  const viewport = useMemo(
    () => ({ levels: map.levels, frame, insets: INSETS, focus: focusOf(marks) }),
    [map.levels, frame, marks],
  );
  const [view] = useMapCamera(viewport);
  return (
    <View>
      <Touchable
        role="link"
        aria-label={`Open the map. ${marks.description}`}
        onPress={() => router.push('/map')}
        style={styles.corners}
      >
        <View
          testID="map-frame"
          aria-hidden
          // A hidden tab is laid out with no width.
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
          style={[styles.frame, styles.corners]}
        >
          <MapLayers map={map} marks={marks} view={view} />
          <View style={[styles.expand, { backgroundColor: map.colours.halo }]}>
            <Icon glyph={Maximize} size={16} color={map.colours.text} />
          </View>
        </View>
      </Touchable>
      <ScaleBar map={map} width={view.width} />
    </View>
  );
}

const styles = StyleSheet.create({
  corners: { borderTopLeftRadius: radius.card - 1, borderTopRightRadius: radius.card - 1 },
  frame: { height: HEIGHT, overflow: 'hidden' },
  expand: {
    position: 'absolute',
    bottom: space.sm,
    right: space.sm,
    padding: 7,
    borderRadius: radius.pill,
  },
});
