import type { MemberDetails } from '@fitness/contract';
import { dateLabel } from '@fitness/time';
import { Facts } from '@fitness/ui';
import Cake from 'lucide-react-native/icons/cake';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

const UNKNOWN = 'Not given';

export function MemberFacts({ member }: { member: MemberDetails }): ReactNode {
  const { studentNumber, email, phoneDisplay, dateOfBirth } = member;
  return (
    <Facts
      facts={[
        { icon: GraduationCap, label: 'Student number', value: studentNumber ?? UNKNOWN },
        { icon: Mail, label: 'E-mail', value: email ?? UNKNOWN },
        { icon: Phone, label: 'Phone', value: phoneDisplay ?? UNKNOWN },
        {
          icon: Cake,
          label: 'Date of birth',
          value: dateOfBirth ? dateLabel(dateOfBirth) : UNKNOWN,
        },
      ]}
    />
  );
}
