import { classCalendarPath } from '@fitness/contract';
import { Row, RowGroup, toast } from '@fitness/ui';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { openFirst } from '@/device/links';
import { apiUrl } from '@/lib/settings';
import { useOffline } from '@/stores/connection';

/** Hands the class's iCalendar file to the system, which offers to add it. */
export function AddToCalendar({ sessionId }: { sessionId: string }): ReactNode {
  const offline = useOffline();
  const add = async (): Promise<void> => {
    if (offline) toast.error('Reconnect to add it to your calendar');
    else if (!(await openFirst([apiUrl + classCalendarPath(sessionId)]))) {
      toast.error('Couldn’t open the calendar file');
    }
  };
  return (
    <RowGroup>
      <Row
        icon={CalendarPlus}
        role="button"
        title="Add to calendar"
        detail="This class only. The calendar feed under Account follows changes too."
        onPress={add}
      />
    </RowGroup>
  );
}
