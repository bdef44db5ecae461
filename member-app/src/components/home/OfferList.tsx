import type { Offer } from '@fitness/contract';
import { inDublin } from '@fitness/time';
import {
  Icon,
  radius,
  Section,
  space,
  Text,
  Touchable,
  themed,
  useLargeText,
  usePalette,
} from '@fitness/ui';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ticket from 'lucide-react-native/icons/ticket-percent';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { untilLabel } from './labels';

export function OfferList({ offers, now }: { offers: Offer[]; now: number }): ReactNode {
  const styles = useStyles();
  const ink = usePalette().accent.text;
  const large = useLargeText();
  if (offers.length === 0) return null;
  return (
    <Section title="Offers">
      {offers.map((offer) => (
        <Touchable
          key={offer.id}
          role="link"
          onPress={() => router.push(`/offer/${offer.id}`)}
          style={styles.offer}
        >
          {!large && <Icon glyph={Ticket} size={26} color={ink} />}
          <View style={styles.text}>
            <Text variant="strong" numberOfLines={large ? 6 : 3}>
              {offer.title}
            </Text>
            <Text variant="small" tone="accent">
              {offer.validTo === inDublin(now).date ? 'Ends today' : untilLabel(offer, now)}
            </Text>
          </View>
          <Icon glyph={ChevronRight} size={18} color={ink} />
        </Touchable>
      ))}
    </Section>
  );
}

const useStyles = themed((palette) => ({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.accent.tint,
  },
  text: { flex: 1 },
}));
