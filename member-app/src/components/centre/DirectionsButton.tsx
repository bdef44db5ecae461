import type { Centre } from '@fitness/contract';
import { mapsAppFor } from '@fitness/map';
import { Button } from '@fitness/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { linkPlatform } from '@/device/links';
import { useJourney } from '@/stores/journey';
import { openDirections } from './contact-actions';
import { MapsAppSheet } from './MapsAppSheet';
import { APP_NAMES } from './travel-modes';

/** Opens the maps app, and offers a choice of app. */
export function DirectionsButton({ centre }: { centre: Centre }): ReactNode {
  const journey = useJourney();
  const [choosingApp, setChoosingApp] = useState(false);
  const app = mapsAppFor(linkPlatform().os, journey.app, journey.mode);
  return (
    <View>
      <Button icon={Navigation} label="Get directions" onPress={() => openDirections(centre)} />
      <Button
        compact
        kind="quiet"
        icon={ChevronDown}
        label={`Opens in: ${APP_NAMES[app]}`}
        onPress={() => setChoosingApp(true)}
        style={styles.app}
      />
      {choosingApp && <MapsAppSheet current={app} onClose={() => setChoosingApp(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ app: { alignSelf: 'center', flexDirection: 'row-reverse' } });
