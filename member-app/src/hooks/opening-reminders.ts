import { errorMessage } from '@fitness/client/react';
import { deleteOpeningReminder, getOpeningReminders, setOpeningReminder } from '@fitness/contract';
import { toast } from '@fitness/ui';
import { call } from '@/lib/api';
import { invalidate } from '@/lib/query-client';
import {
  type EndpointQuery,
  type OnlineMutation,
  useEndpointQuery,
  useOnlineMutation,
} from './endpoint';

export function useOpeningRemindersQuery(): EndpointQuery<typeof getOpeningReminders> {
  return useEndpointQuery(getOpeningReminders);
}

/** Takes whether the member wants the reminder. */
export function useOpeningReminderMutation(sessionId: string): OnlineMutation<boolean> {
  return useOnlineMutation({
    mutationFn: (on: boolean) =>
      call(on ? setOpeningReminder : deleteOpeningReminder, { params: { id: sessionId } }),
    onSuccess: () => invalidate(getOpeningReminders),
    onError: (error, on) => {
      toast.error(`Couldn’t ${on ? 'set' : 'cancel'} the reminder`, errorMessage(error));
      // The server may have saved it before its response was lost.
      void invalidate(getOpeningReminders);
    },
  });
}
