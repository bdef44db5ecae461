import type { MemberDetails, Membership } from '@fitness/contract';
import { nextPeriod, paidUntil, priceLabel } from '@fitness/rules';
import { Button, type ButtonKind, Callout, Card, Row, space } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MembershipPill } from '@/components/members/MembershipPill';
import { Actions } from '@/components/shell/Actions';
import { joinDetails } from '@/lib/format';
import { EndSheet, ExtendSheet, FailPaymentSheet, RefundSheet } from './ChangeSheets';
import { periodLabel } from './labels';
import type { SheetHost } from './MembershipForm';
import { RecordPaymentSheet } from './PaymentSheets';

/** Draws a sheet about the membership as it was when the sheet was opened. */
export type OpenSheet = (host: SheetHost) => ReactNode;

interface MembershipCardProps {
  member: MemberDetails;
  membership: Membership;
  today: string;
  onOpen: (sheet: OpenSheet) => void;
}

/** One period, and what the desk can do with it. */
export function MembershipCard(props: MembershipCardProps): ReactNode {
  const { member, membership, today, onOpen } = props;
  const { name, priceCents, status, startDate, endDate, paymentRef, terms, endedAs } = membership;
  const ifPaid = terms && nextPeriod(terms, member, today);
  const isLast = (paidUntil(member, today) ?? '') <= (endDate ?? '');

  const action = (label: string, sheet: OpenSheet, kind: ButtonKind = 'secondary'): ReactNode => (
    <Button
      compact
      kind={kind}
      label={label}
      aria-label={
        member.renewal ? `${label}: ${membership === member.renewal ? 'renewal' : name}` : undefined
      }
      onPress={() => onOpen(sheet)}
    />
  );
  const opening =
    (Sheet: typeof EndSheet): OpenSheet =>
    (host) => <Sheet {...host} membership={membership} />;

  return (
    <Card flush>
      <Row
        title={joinDetails(name, priceCents > 0 && priceLabel(priceCents))}
        detail={joinDetails(
          startDate && endDate && periodLabel({ startDate, endDate }),
          ifPaid && `If paid today: ${periodLabel(ifPaid)}`,
          paymentRef && `Reference ${paymentRef}`,
        )}
        end={<MembershipPill membership={membership} />}
      />
      {status !== 'failed' && endedAs !== 'refunded' && (
        <View style={styles.controls}>
          {membership.payingOnline && (
            <Callout
              tone="caution"
              title="They began paying online"
              detail={
                terms
                  ? 'It may still complete. If you take the money here too, theirs becomes a refund due.'
                  : 'If that completes, it will be listed as a refund due.'
              }
            />
          )}
          {terms && !ifPaid && (
            <Callout
              tone="caution"
              title="Take no money for this"
              detail="Its term has ended, or is already covered."
            />
          )}
          <Actions>
            {ifPaid &&
              action(
                'Record payment',
                (host) => <RecordPaymentSheet {...host} membership={membership} dates={ifPaid} />,
                'primary',
              )}
            {terms && action('Payment failed', opening(FailPaymentSheet))}
            {endDate && !endedAs && isLast && action('Extend', opening(ExtendSheet))}
            {status === 'active' && action('End', opening(EndSheet))}
            {endDate && action('Mark refunded', opening(RefundSheet))}
          </Actions>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.md, padding: space.lg, paddingTop: 0 },
});
