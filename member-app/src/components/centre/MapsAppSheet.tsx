import { MAPS_APPS, type MapsApp } from '@fitness/map';
import { Pill, Row, RowGroup, Sheet } from '@fitness/ui';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { linkPlatform } from '@/device/links';
import { useJourney } from '@/stores/journey';
import { APP_NAMES } from './travel-modes';

export function MapsAppSheet({
  current,
  onClose,
}: {
  current: MapsApp;
  onClose: () => void;
}): ReactNode {
  const choose = (app: MapsApp): void => {
    useJourney.setState(app === 'waze' ? { app, mode: 'drive' } : { app });
    onClose();
  };
  return (
    <Sheet title="Open directions in" onClose={onClose}>
      <RowGroup>
        {MAPS_APPS[linkPlatform().os].map((app) => (
          <Row
            key={app}
            role="button"
            title={APP_NAMES[app]}
            detail={app === 'waze' ? 'For driving only' : undefined}
            end={
              app === current && (
                <View>
                  <Pill icon={Check} label="Chosen" tone="good" />
                </View>
              )
            }
            onPress={() => choose(app)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
