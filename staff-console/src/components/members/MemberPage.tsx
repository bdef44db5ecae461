import { type MemberDetails, recordPayment } from '@fitness/contract';
import { priceLabel } from '@fitness/rules';
import { ConfirmSheet, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { MemberBookings } from '@/components/bookings/MemberBookings';
import { Editor } from '@/components/editor/Editor';
import { Page } from '@/components/shell/Page';
import { type Field, toOptions } from '@/forms/fields';
import { submitPayment } from '@/hooks/members';
import { NO_NAME } from '@/lib/format';
import { MemberFacts } from './MemberFacts';

const FIELDS: Field[] = [
  {
    name: 'outcome',
    kind: 'select',
    label: 'Payment at reception',
    width: 'half',
    options: toOptions({ paid: 'Paid', failed: 'Failed' }),
  },
  {
    name: 'paymentRef',
    kind: 'text',
    label: 'Receipt reference',
    hint: 'From the till or the terminal. Never a card number',
    width: 'half',
  },
];

/** A member's details and, while a payment is pending, the form that records it. */
export function MemberPage({ member }: { member: MemberDetails }): ReactNode {
  const { membership } = member;
  const name = member.name ?? NO_NAME;
  const facts = <MemberFacts member={member} />;
  if (membership?.status !== 'pending') {
    return (
      <Page narrow label="Member" title={name}>
        {facts}
        <MemberBookings member={member} />
      </Page>
    );
  }
  return (
    <Editor
      label="Member"
      title={name}
      parent="/members"
      saveLabel="Record payment"
      fields={FIELDS}
      schema={recordPayment.body}
      record={{ outcome: 'paid' }}
      review={({ submission, onConfirm, ...dialog }) => {
        const paid = submission.body.outcome === 'paid';
        return (
          <ConfirmSheet
            {...dialog}
            title={
              paid ? `Has ${priceLabel(membership.priceCents)} been paid?` : 'Did the payment fail?'
            }
            confirmLabel={paid ? 'Record as paid' : 'Record as failed'}
            keepLabel="Go back"
            destructive={!paid}
            onConfirm={() => onConfirm(submission)}
          >
            <Text>
              {paid
                ? `${membership.name} starts today for ${name}.`
                : `${name} can join again in the app.`}{' '}
              This cannot be undone.
            </Text>
          </ConfirmSheet>
        );
      }}
      mutationFn={submitPayment(membership.id)}
      afterSave={(_, { body }) => ({
        message: body.outcome === 'paid' ? 'The membership has started' : 'Recorded as failed',
        record: { outcome: 'paid' },
      })}
    >
      {facts}
    </Editor>
  );
}
