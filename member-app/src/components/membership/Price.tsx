import type { MembershipType } from '@fitness/contract';
import { priceLabel } from '@fitness/rules';
import { dateLabel } from '@fitness/time';
import { space, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const SPANS = { month: 'one month', term: 'a four-month term', year: 'one year' };

export function Price({
  type: { priceCents, period, endDate },
}: {
  type: MembershipType;
}): ReactNode {
  return (
    <View accessible style={styles.line}>
      <Text variant="title">{priceLabel(priceCents)}</Text>
      <Text tone="secondary" style={styles.span}>
        {endDate ? `for the term, until ${dateLabel(endDate)}` : `for ${SPANS[period]}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  span: { flexShrink: 1 },
});
