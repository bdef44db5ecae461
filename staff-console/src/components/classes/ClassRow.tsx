import type { ClassSession } from '@fitness/contract';
import { spanLabel } from '@fitness/time';
import { Row } from '@fitness/ui';
import type { ReactNode } from 'react';
import { RowPill } from '@/components/shell/RowPill';
import { joinDetails } from '@/lib/format';
import { occupancy } from './class-tiles';

interface ClassRowProps {
  session: ClassSession;
  name: string;
  role?: 'link' | 'button';
  onPress: () => void;
}

export function ClassRow({ session, name, ...press }: ClassRowProps): ReactNode {
  return (
    <Row
      {...press}
      title={name}
      detail={`${spanLabel(session)}\n${joinDetails(session.room, session.instructorName)}`}
      end={
        <RowPill
          {...(session.status === 'cancelled'
            ? { label: 'Cancelled', tone: 'bad' }
            : occupancy(session))}
        />
      }
    />
  );
}
