import type { ReactNode } from 'react';
import type { ClassDetails } from '@/hooks/useTimetable';
import { ShareButton } from './ShareButton';
import { sessionSummary } from './session-summary';

export function ShareClass({ session, classType }: ClassDetails): ReactNode {
  return (
    <ShareButton
      title={classType.name}
      summary={sessionSummary(session, session.instructorName)}
      path={`/class/${session.id}`}
    />
  );
}
