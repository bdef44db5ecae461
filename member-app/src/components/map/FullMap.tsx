import type { Centre, Room } from '@fitness/contract';
import { addressLine } from '@fitness/text';
import { Button, COLUMN, space, TARGET, Text, themed } from '@fitness/ui';
import { Stack } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openDirections } from '@/components/centre/contact-actions';
import { TravelModes } from '@/components/centre/TravelModes';
import { WalkGuide } from '@/components/centre/WalkGuide';
import { BackButton } from '@/components/shell/BackButton';
import { Page } from '@/components/shell/Page';
import type { DisplayedMap } from '@/hooks/map';
import { useWalks } from '@/hooks/walks';
import { MapCanvas } from './MapCanvas';
import { MapCredit } from './MapCredit';
import { marksFor } from './marks';
import type { Size } from './viewport';

interface FullMapProps {
  centre: Centre;
  map: DisplayedMap;
  /** Shows this room's pin in place of the walks. */
  room: Room | undefined;
}

/** The map over a panel that scrolls, or beside it in a wide window. */
export function FullMap({ centre, map, room }: FullMapProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const wide = width > COLUMN && width > height;
  const [frame, setFrame] = useState<Size>();
  const walks = useWalks(map);
  const chosen = room ? undefined : walks.chosen;
  const marks = useMemo(() => marksFor(map, centre, { chosen, room }), [map, centre, chosen, room]);
  const hasWalks = walks.hasAny && !room;
  // The panel keeps its height from one walk to the next, so that the map does not jump.
  const panel = wide ? styles.side : hasWalks ? styles.tall : styles.short;
  return (
    <Page name="Map">
      {/* On an iPhone, dragging the map to the right would otherwise go back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <View style={[styles.back, { top: insets.top + space.sm }]}>
        <BackButton parent="/centre" />
      </View>
      {/* The status bar stays on the page's colour, so that it can be read. */}
      <View style={[styles.screen, wide && styles.row, { marginTop: insets.top }]}>
        <GestureHandlerRootView
          testID="map-frame"
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
          style={styles.frame}
        >
          {frame && <MapCanvas map={map} marks={marks} frame={frame} />}
        </GestureHandlerRootView>
        <View style={panel}>
          <View style={styles.header}>
            <Text
              variant="strong"
              level={1}
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {room?.name ?? 'Getting here'}
            </Text>
            <View style={styles.credit}>
              <MapCredit map={map} />
            </View>
          </View>
          <ScrollView contentContainerStyle={{ paddingBottom: Math.max(insets.bottom, space.lg) }}>
            {hasWalks && (
              <>
                <View style={styles.padded}>
                  <TravelModes />
                </View>
                <WalkGuide centre={centre} walks={walks} />
              </>
            )}
            <View style={styles.padded}>
              <Text tone="secondary">{room?.note || `${centre.name}, ${addressLine(centre)}`}</Text>
              <Button
                icon={Navigation}
                label="Directions"
                onPress={() => openDirections(centre, room)}
              />
            </View>
          </ScrollView>
        </View>
      </View>
    </Page>
  );
}

const useStyles = themed((palette) => ({
  back: { position: 'absolute', zIndex: 1, left: space.sm },
  screen: { flex: 1 },
  row: { flexDirection: 'row' },
  frame: { flex: 1, backgroundColor: palette.well },
  side: { width: '42%', maxWidth: 380 },
  tall: { height: '44%' },
  short: { maxHeight: '44%' },
  header: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg },
  credit: { maxWidth: '62%' },
  title: { flex: 1, paddingVertical: space.xs },
  padded: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
}));
