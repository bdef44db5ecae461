import type { MemberDetails } from '@fitness/contract';
import { priceLabel } from '@fitness/rules';
import { dateLabel } from '@fitness/time';
import { Facts, Row, RowGroup } from '@fitness/ui';
import Cake from 'lucide-react-native/icons/cake';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { joinDetails } from '@/lib/format';
import { MembershipPill } from './MembershipPill';

const UNKNOWN = 'Not given';

export function MemberFacts({ member }: { member: MemberDetails }): ReactNode {
  const { email, phoneDisplay, dateOfBirth, membership } = member;
  const { startDate, endDate, paymentRef } = membership ?? {};
  return (
    <>
      <Facts
        facts={[
          { icon: Mail, label: 'E-mail', value: email ?? UNKNOWN },
          { icon: Phone, label: 'Phone', value: phoneDisplay ?? UNKNOWN },
          {
            icon: Cake,
            label: 'Date of birth',
            value: dateOfBirth ? dateLabel(dateOfBirth) : UNKNOWN,
          },
        ]}
      />
      <RowGroup>
        <Row
          title={
            membership
              ? joinDetails(membership.name, priceLabel(membership.priceCents))
              : 'Has not joined'
          }
          detail={joinDetails(
            !membership && 'They choose a membership in the app, under Account',
            startDate && endDate && `${dateLabel(startDate)} to ${dateLabel(endDate)}`,
            paymentRef && `Reference ${paymentRef}`,
          )}
          end={<MembershipPill membership={membership} />}
        />
      </RowGroup>
    </>
  );
}
