import { QueryBoundary } from '@fitness/client/react';
import { getMember } from '@fitness/contract';
import type { ReactNode } from 'react';
import { MemberPage } from '@/components/members/MemberPage';
import { useIdParam } from '@/hooks/useIdParam';
import { useStaffRead } from '@/hooks/useStaffRead';

export default function MemberPageRoute(): ReactNode {
  const read = useStaffRead(getMember, { params: { id: useIdParam() } });
  return <QueryBoundary query={read}>{(answer) => <MemberPage {...answer} />}</QueryBoundary>;
}
