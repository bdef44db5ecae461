import type { Centre } from '@fitness/contract';
import { mapsAppFor, TRAVEL_MODES } from '@fitness/map';
import { Button, Icon, radius, space, Text, Touchable, themed, usePalette } from '@fitness/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { linkPlatform } from '@/device/links';
import { useJourney } from '@/stores/journey';
import { openDirections } from './contact-actions';
import { MapsAppSheet } from './MapsAppSheet';
import { APP_NAMES, TRAVEL_LABELS } from './travel-modes';

/** How to travel and in which app, and the button that opens it. */
export function JourneyPicker({ centre }: { centre: Centre }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const journey = useJourney();
  const [choosingApp, setChoosingApp] = useState(false);
  const app = mapsAppFor(linkPlatform().os, journey.app, journey.mode);
  return (
    <>
      <View role="radiogroup" aria-label="How you are travelling" style={styles.modes}>
        {TRAVEL_MODES.map((mode) => {
          const checked = mode === journey.mode;
          const tone = checked ? 'accent' : 'neutral';
          return (
            <Touchable
              key={mode}
              role="radio"
              aria-checked={checked}
              onPress={() => useJourney.setState({ mode })}
              style={[styles.mode, checked && styles.checked]}
            >
              <Icon glyph={TRAVEL_LABELS[mode].icon} color={palette[tone].text} />
              <Text variant="caption" tone={tone} style={styles.label}>
                {TRAVEL_LABELS[mode].label}
              </Text>
            </Touchable>
          );
        })}
      </View>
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
      </View>
      {choosingApp && <MapsAppSheet current={app} onClose={() => setChoosingApp(false)} />}
    </>
  );
}

const useStyles = themed((palette) => ({
  modes: { flexDirection: 'row', gap: 6 },
  mode: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 10,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: palette.well,
  },
  checked: { borderColor: palette.accent.text, backgroundColor: palette.accent.tint },
  label: { textAlign: 'center' },
  app: { alignSelf: 'center', flexDirection: 'row-reverse' },
}));
