import type { ClassType, OwnBooking } from '@fitness/contract';
import { cancelsLate } from '@fitness/rules';
import { Callout, Icon, radius, space, Text, Touchable, themed, usePalette } from '@fitness/ui';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classNameOf, whenLabel } from '@/components/classes/labels';

interface BookingChoiceProps {
  label: string;
  bookings: OwnBooking[];
  classTypes: readonly ClassType[];
  /** The chosen booking's id. */
  value: string | undefined;
  now: number;
  onChange: (id: string) => void;
}

/** Radio buttons, one for each booking. */
export function BookingChoice(props: BookingChoiceProps): ReactNode {
  const { label, bookings, classTypes, value, now, onChange } = props;
  const styles = useStyles();
  const { accent, secondary } = usePalette();
  if (bookings.length === 0)
    return <Callout title="No booking can be given up for this class now" />;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Text variant="smallStrong">{label}</Text>
      {bookings.map((booking) => {
        const { id, session } = booking;
        const checked = id === value;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(id)}
            style={[styles.option, checked && styles.checked]}
          >
            <Icon
              glyph={checked ? CircleCheck : Circle}
              color={checked ? accent.text : secondary}
            />
            <View style={styles.text}>
              <Text variant="strong">{classNameOf(session, classTypes)}</Text>
              <Text variant="small" tone="secondary">
                {whenLabel(session, now)}
              </Text>
              {cancelsLate(booking, session, now) && (
                <Text variant="small" tone="caution">
                  Would be marked late
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) => ({
  group: { gap: space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.border,
  },
  checked: { borderColor: palette.accent.text },
  text: { flex: 1 },
}));
