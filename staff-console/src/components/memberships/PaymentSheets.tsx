import { QueryBoundary } from '@fitness/client/react';
import {
  grantMembership,
  type MemberDetails,
  type Membership,
  type MembershipType,
  recordPayment,
  renewAtDesk,
} from '@fitness/contract';
import { isOnSale, nextPeriod, type PeriodDates, paidUntil, priceLabel } from '@fitness/rules';
import { addDays, dateLabel } from '@fitness/time';
import { Callout, FormPicker, FormText, Sheet, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useMembershipTypesQuery } from '@/hooks/memberships';
import { joinDetails } from '@/lib/format';
import { periodLabel } from './labels';
import { MembershipForm, type SheetHost } from './MembershipForm';

// The sheets in which reception may take money. Each shows the dates first.

const FREE = 'Not needed, since this type is free';

interface MemberSheetProps extends SheetHost {
  member: MemberDetails;
  today: string;
}

function ReceiptField({ control, hint }: { control: Control; hint?: string }): ReactNode {
  return (
    <FormText
      control={control}
      name="paymentRef"
      label="Receipt reference"
      hint={hint ?? 'From the till or the terminal. Never a card number'}
      autoComplete="off"
    />
  );
}

interface RecordPaymentProps extends SheetHost {
  membership: Membership;
  dates: PeriodDates;
}

export function RecordPaymentSheet({ membership, dates, ...host }: RecordPaymentProps): ReactNode {
  return (
    <MembershipForm
      {...host}
      title={`Has ${priceLabel(membership.priceCents)} been paid?`}
      confirmLabel="Record as paid"
      saved="Payment recorded"
      endpoint={recordPayment}
      id={membership.id}
      defaultValues={{ outcome: 'paid', paymentRef: '', endDate: dates.endDate }}
    >
      {(control) => (
        <>
          <Text>{`${membership.name} will run from ${periodLabel(dates)}.`}</Text>
          <ReceiptField control={control} />
        </>
      )}
    </MembershipForm>
  );
}

interface TypeChoiceProps {
  title: string;
  filter: (type: MembershipType) => boolean;
  empty: string;
  onClose: () => void;
  children: (types: MembershipType[]) => ReactNode;
}

/** Shows its children once there are types to choose from. */
function WithTypes({ title, filter, empty, onClose, children }: TypeChoiceProps): ReactNode {
  const query = useMembershipTypesQuery();
  const types = query.data?.membershipTypes.filter(filter) ?? [];
  if (types.length > 0) return children(types);
  return (
    <Sheet title={title} onClose={onClose}>
      <QueryBoundary query={query}>{() => <Callout title={empty} />}</QueryBoundary>
    </Sheet>
  );
}

interface TypePickerProps {
  control: Control;
  types: MembershipType[];
  today: string;
}

function TypePicker({ control, types, today }: TypePickerProps): ReactNode {
  const options = types.map((type) => ({
    value: type.id,
    label: joinDetails(
      type.name,
      isOnSale(type, today) ? priceLabel(type.priceCents) : 'Not on sale',
    ),
  }));
  return <FormPicker control={control} name="membershipTypeId" label="Type" options={options} />;
}

/** The type that the member holds, if it is among these, or else the first. */
function usualType(types: MembershipType[], { membership }: MemberDetails): string | undefined {
  return (types.find(({ id }) => id === membership?.membershipTypeId) ?? types[0])?.id;
}

export function RenewSheet({ member, today, ...host }: MemberSheetProps): ReactNode {
  const title = 'Renew the membership';
  return (
    <WithTypes
      title={title}
      filter={(type) => isOnSale(type, today) && !!nextPeriod(type, member, today)}
      empty="No type on sale would end any later. Use Extend or Grant instead"
      onClose={host.onClose}
    >
      {(types) => {
        const offer = ({ membershipTypeId }: FieldValues) => {
          const type = types.find(({ id }) => id === membershipTypeId);
          const dates = type && nextPeriod(type, member, today);
          return dates && { ...dates, priceCents: type.priceCents };
        };
        return (
          <MembershipForm
            {...host}
            title={title}
            confirmLabel="Record renewal"
            saved="Membership renewed"
            endpoint={renewAtDesk}
            id={member.id}
            defaultValues={{ membershipTypeId: usualType(types, member), paymentRef: '' }}
            shown={(values) => offer(values) ?? {}}
          >
            {(control, values) => {
              const chosen = offer(values);
              return (
                <>
                  <TypePicker control={control} types={types} today={today} />
                  {chosen && (
                    <Text>{`${priceLabel(chosen.priceCents)}, for ${periodLabel(chosen)}.`}</Text>
                  )}
                  <ReceiptField control={control} hint={chosen?.priceCents ? undefined : FREE} />
                </>
              );
            }}
          </MembershipForm>
        );
      }}
    </WithTypes>
  );
}

export function GrantSheet({ member, today, ...host }: MemberSheetProps): ReactNode {
  const title = 'Grant a membership';
  const lastDay = paidUntil(member, today);
  return (
    <WithTypes
      title={title}
      filter={() => true}
      empty="Add a membership type first"
      onClose={host.onClose}
    >
      {(types) => (
        <MembershipForm
          {...host}
          title={title}
          confirmLabel="Grant membership"
          saved="Membership granted"
          endpoint={grantMembership}
          id={member.id}
          defaultValues={{
            membershipTypeId: usualType(types, member),
            endDate: '',
            paymentRef: '',
          }}
        >
          {(control, { membershipTypeId }) => {
            const type = types.find(({ id }) => id === membershipTypeId);
            const usual = type && nextPeriod(type, member, today);
            return (
              <>
                <Text>
                  {lastDay
                    ? `It starts on ${dateLabel(addDays(lastDay, 1))}, after the one that they hold.`
                    : 'It starts today.'}
                </Text>
                <TypePicker control={control} types={types} today={today} />
                <FormText
                  control={control}
                  name="endDate"
                  label="Last day"
                  hint={
                    usual
                      ? `Leave it blank for ${dateLabel(usual.endDate)}`
                      : 'Day first, such as 31/08/2027'
                  }
                />
                <ReceiptField
                  control={control}
                  hint={
                    type?.priceCents
                      ? `Only if they paid ${priceLabel(type.priceCents)}. Never a card number`
                      : FREE
                  }
                />
              </>
            );
          }}
        </MembershipForm>
      )}
    </WithTypes>
  );
}
