import type { Centre } from '@fitness/contract';
import type { MapPosition } from '@fitness/map';
import { addressLine } from '@fitness/text';
import { Button, space, Text, themed } from '@fitness/ui';
import { Stack } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openDirections } from '@/components/centre/contact-actions';
import { BackButton } from '@/components/shell/BackButton';
import { Page } from '@/components/shell/Page';
import { describeMap } from './describe-map';
import { MapCanvas } from './MapCanvas';
import { MapCredit } from './MapCredit';
import type { Size } from './viewport';

export function FullMap({ centre, pin }: { centre: Centre; pin: MapPosition }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [frame, setFrame] = useState<Size>();
  return (
    <Page name="Map">
      {/* On an iPhone, dragging the map to the right would otherwise go back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <View style={[styles.back, { top: insets.top + space.md }]}>
        <BackButton parent="/centre" />
      </View>
      <GestureHandlerRootView
        testID="map-frame"
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        // The status bar stays on the page's colour: in dark mode it would vanish over the map.
        style={[styles.frame, { marginTop: insets.top }]}
      >
        {!!frame?.width && (
          <MapCanvas
            key={[frame.width, frame.height, pin.x, pin.y].join()}
            frame={frame}
            pin={pin}
            description={describeMap(centre)}
          />
        )}
      </GestureHandlerRootView>
      <MapCredit />
      <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, space.lg) }]}>
        <View>
          <Text variant="heading" level={1} numberOfLines={2}>
            {centre.name}
          </Text>
          <Text variant="small" tone="secondary" numberOfLines={2}>
            {addressLine(centre)}
          </Text>
        </View>
        <Button icon={Navigation} label="Directions" onPress={() => openDirections(centre)} />
      </View>
    </Page>
  );
}

const useStyles = themed((palette) => ({
  back: { position: 'absolute', zIndex: 1, left: space.gutter },
  frame: { flex: 1, backgroundColor: palette.well },
  panel: { gap: space.md, paddingHorizontal: space.gutter },
}));
