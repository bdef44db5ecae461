import { QueryBoundary, useNow } from '@fitness/client/react';
import { VISITOR } from '@fitness/rules';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ClassActions } from '@/components/booking/ClassActions';
import { ClassActionsPlaceholder } from '@/components/booking/ClassActionsPlaceholder';
import { ClassAdviceInPage } from '@/components/booking/ClassAdviceInPage';
import { ClassAbout } from '@/components/classes/ClassAbout';
import { CATEGORIES } from '@/components/classes/categories';
import { sharedClass } from '@/components/classes/labels';
import { ShareButton } from '@/components/share/ShareButton';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { Hero } from '@/components/shell/Hero';
import { useAccountQuery } from '@/hooks/account';
import { useBookingsQuery, useMember } from '@/hooks/bookings';
import { useClassQuery } from '@/hooks/classes';
import { isOutdated } from '@/hooks/endpoint';

export default function ClassDetail(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useClassQuery(id);
  const now = useNow(query.data?.session.opensAt);
  const ownBookings = useBookingsQuery();
  const account = useAccountQuery();
  const member = useMember(now);
  const details = query.data;
  const { label, ...artwork } = CATEGORIES[details?.classType.category ?? 'other'];
  const actions = details && member && (
    <ClassActions key={id} {...details} member={member} now={now} stale={isOutdated(query)} />
  );
  return (
    <DetailScreen
      parent="/classes"
      label={details && label}
      title={details?.classType.name ?? 'Class'}
      share={details && <ShareButton {...sharedClass(details)} />}
      hero={<Hero {...artwork} imageUrl={details?.classType.imageUrl} />}
      queries={[query, ownBookings, account]}
      footer={details && (actions ?? <ClassActionsPlaceholder />)}
    >
      {details && member && <ClassAdviceInPage {...details} member={member} now={now} />}
      <QueryBoundary query={query} missing="Class not found">
        {(data) => <ClassAbout {...data} member={member ?? VISITOR} now={now} />}
      </QueryBoundary>
    </DetailScreen>
  );
}
