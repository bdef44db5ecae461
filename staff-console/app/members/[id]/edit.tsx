import { QueryBoundary } from '@fitness/client/react';
import type { ReactNode } from 'react';
import { EditMember } from '@/components/members/MemberEditor';
import { useMemberQuery } from '@/hooks/members';
import { useIdParam } from '@/lib/route-params';

export default function EditMemberRoute(): ReactNode {
  const query = useMemberQuery(useIdParam());
  return <QueryBoundary query={query}>{(data) => <EditMember {...data} />}</QueryBoundary>;
}
