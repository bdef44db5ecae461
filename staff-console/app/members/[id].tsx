import { getMember } from '@fitness/contract';
import { Loaded } from '@fitness/queries';
import type { ReactNode } from 'react';
import { MemberPage } from '@/components/members/MemberPage';
import { useIdParam } from '@/hooks/useIdParam';
import { useStaffRead } from '@/hooks/useStaffRead';

export default function MemberPageRoute(): ReactNode {
  const read = useStaffRead(getMember, { params: { id: useIdParam() } });
  return <Loaded read={read}>{(answer) => <MemberPage {...answer} />}</Loaded>;
}
