import { QueryBoundary, useNow } from '@fitness/client/react';
import { heldOn } from '@fitness/rules';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ClassActions } from '@/components/booking/ClassActions';
import { UnknownStanding } from '@/components/booking/UnknownStanding';
import { ClassAbout } from '@/components/classes/ClassAbout';
import { ShareClass } from '@/components/share/ShareClass';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { Hero } from '@/components/shell/Hero';
import { useMember, useOwnBookings } from '@/hooks/useMember';
import { useClassDetails } from '@/hooks/useTimetable';
import { CATEGORIES } from '@/lib/categories';
import { isOutdated } from '@/lib/reads';

export default function ClassDetail(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const read = useClassDetails(id);
  const own = useOwnBookings();
  const member = useMember(now);
  const details = read.data;
  const { label, ...artwork } = CATEGORIES[details?.classType.category ?? 'other'];
  const actions = details && member && (
    <ClassActions key={id} {...details} member={member} now={now} stale={isOutdated(read)} />
  );
  return (
    <DetailScreen
      parent="/classes"
      label={details && label}
      title={details?.classType.name ?? 'Class'}
      share={details && <ShareClass {...details} />}
      hero={<Hero {...artwork} imageUrl={details?.classType.imageUrl} />}
      reads={[read, own]}
      footer={details && (actions ?? <UnknownStanding />)}
    >
      <QueryBoundary query={read} missing="Class not found">
        {(data) => <ClassAbout {...data} held={heldOn(member?.bookings ?? [], id)} now={now} />}
      </QueryBoundary>
    </DetailScreen>
  );
}
