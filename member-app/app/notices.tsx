import { QueryBoundary, useNow } from '@fitness/client/react';
import { Skeleton } from '@fitness/ui';
import type { ReactNode } from 'react';
import { NoticeList } from '@/components/notices/NoticeList';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { SignInFirst } from '@/components/shell/SignInFirst';
import { useNoticesQuery } from '@/hooks/notices';

export default function Notices(): ReactNode {
  const now = useNow();
  const query = useNoticesQuery();
  return (
    <DetailScreen parent="/account" title="Your" accent="notices" queries={[query]}>
      <SignInFirst to="see your notices">
        <QueryBoundary query={query} skeleton={<Skeleton rows={3} height={110} />}>
          {({ notices }) => <NoticeList notices={notices} now={now} />}
        </QueryBoundary>
      </SignInFirst>
    </DetailScreen>
  );
}
