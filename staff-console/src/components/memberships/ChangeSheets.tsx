import {
  dayFirstDate,
  endMembership,
  extendMembership,
  type Membership,
  recordPayment,
} from '@fitness/contract';
import { dateLabel } from '@fitness/time';
import { FormText, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { MembershipForm, type SheetHost } from './MembershipForm';

// The sheets that change one membership and take no money.

interface ChangeSheetProps extends SheetHost {
  membership: Membership;
}

export function FailPaymentSheet({ membership, ...host }: ChangeSheetProps): ReactNode {
  return (
    <MembershipForm
      {...host}
      destructive
      title="Did the payment fail?"
      confirmLabel="Record as failed"
      saved="Recorded as failed"
      endpoint={recordPayment}
      id={membership.id}
      defaultValues={{ outcome: 'failed' }}
    >
      {() => (
        <Text>{`${membership.name} does not start. The member is told, and can choose again.`}</Text>
      )}
    </MembershipForm>
  );
}

export function ExtendSheet({ membership, ...host }: ChangeSheetProps): ReactNode {
  const { id, name, endDate } = membership;
  return (
    <MembershipForm
      {...host}
      title={`Extend ${name}`}
      confirmLabel="Extend membership"
      saved="Membership extended"
      endpoint={extendMembership}
      id={id}
      defaultValues={{ endDate: '' }}
    >
      {(control, values) => {
        const typed = dayFirstDate.safeParse(values.endDate).data;
        return (
          <>
            <Text>{`Its last day is ${endDate && dateLabel(endDate)}. Nothing is charged, and the member is told.`}</Text>
            <FormText
              control={control}
              name="endDate"
              label="New last day"
              hint={typed ? dateLabel(typed) : 'Day first, such as 31/08/2027'}
            />
          </>
        );
      }}
    </MembershipForm>
  );
}

const ENDING =
  'It stops at once, and the member is told. Their bookings are kept: cancel any that should go. This cannot be undone.';

export function EndSheet({ membership, ...host }: ChangeSheetProps): ReactNode {
  return (
    <MembershipForm
      {...host}
      destructive
      title={`End ${membership.name}?`}
      confirmLabel="End membership"
      saved="Membership ended"
      endpoint={endMembership}
      id={membership.id}
      defaultValues={{}}
    >
      {() => <Text>{ENDING}</Text>}
    </MembershipForm>
  );
}

export function RefundSheet({ membership, ...host }: ChangeSheetProps): ReactNode {
  return (
    <MembershipForm
      {...host}
      destructive
      title={`Was ${membership.name} refunded?`}
      confirmLabel="Mark as refunded"
      saved="Marked as refunded"
      endpoint={endMembership}
      id={membership.id}
      defaultValues={{ refunded: true }}
    >
      {() => (
        <>
          <Text>
            This moves no money. Make the refund at the till or with the payment provider.
          </Text>
          {membership.status === 'active' && <Text>{ENDING}</Text>}
        </>
      )}
    </MembershipForm>
  );
}
