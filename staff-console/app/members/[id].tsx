import { QueryBoundary } from '@fitness/client/react';
import type { ReactNode } from 'react';
import { MemberPage } from '@/components/members/MemberPage';
import { useMemberQuery } from '@/hooks/members';
import { useIdParam } from '@/lib/route-params';

export default function MemberPageRoute(): ReactNode {
  const query = useMemberQuery(useIdParam());
  return <QueryBoundary query={query}>{(data) => <MemberPage {...data} />}</QueryBoundary>;
}
