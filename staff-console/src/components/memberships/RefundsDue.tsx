import { errorMessage } from '@fitness/client/react';
import type { RefundDue } from '@fitness/contract';
import { priceLabel } from '@fitness/rules';
import { dateLabel } from '@fitness/time';
import { Button, Callout, Row, RowGroup, Section, Text, toast } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { MutationSheet } from '@/components/shell/MutationSheet';
import { useRecordRefundMutation, useRefundsDueQuery } from '@/hooks/memberships';
import { joinDetails, NO_NAME } from '@/lib/format';

function refundLabel({ amountCents, member }: RefundDue): string {
  const payee = member ? (member.name ?? NO_NAME) : 'a deleted account';
  return `${priceLabel(amountCents)} to ${payee}`;
}

function ConfirmRefund({ refund, onClose }: { refund: RefundDue; onClose: () => void }): ReactNode {
  const mutation = useRecordRefundMutation(refund.id, {
    onSuccess: () => {
      toast.success('Refund recorded');
      onClose();
    },
    onError: () => {},
  });
  return (
    <MutationSheet
      mutation={mutation}
      title={`Have you refunded ${refundLabel(refund)}?`}
      confirmLabel="Record as refunded"
      keepLabel="Not yet"
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    >
      <Text selectable>
        {`This moves no money. Refund the payment ${refund.reference} with the payment provider first.`}
      </Text>
    </MutationSheet>
  );
}

/** Online payments that bought nothing: everyone's, or one member's. With none, it shows nothing. */
export function RefundsDue({ userId }: { userId?: string }): ReactNode {
  const { data, error } = useRefundsDueQuery();
  const [chosen, setChosen] = useState<RefundDue>();
  if (!data && error) {
    return <Callout title="Couldn’t check for refunds due" detail={errorMessage(error)} />;
  }
  const refunds = data?.refunds.filter(({ member }) => !userId || member?.id === userId) ?? [];
  if (refunds.length === 0) return null;
  return (
    <Section title="Refunds due">
      <RowGroup>
        {refunds.map((refund) => (
          <Row
            key={refund.id}
            title={refundLabel(refund)}
            detail={joinDetails(
              refund.membershipName,
              refund.paidOn && `Paid online on ${dateLabel(refund.paidOn)}`,
              `Reference ${refund.reference}`,
              refund.reason,
            )}
            end={
              <Button
                compact
                kind="secondary"
                label="Record refund"
                aria-label={`Record refund: ${refundLabel(refund)}`}
                onPress={() => setChosen(refund)}
              />
            }
          />
        ))}
      </RowGroup>
      {chosen && <ConfirmRefund refund={chosen} onClose={() => setChosen(undefined)} />}
    </Section>
  );
}
