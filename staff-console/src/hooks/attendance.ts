import { NoResponseError } from '@fitness/client';
import { errorMessage } from '@fitness/client/react';
import {
  type Attendance,
  type Booking,
  getRoster,
  markAllAttended,
  markAttendance,
  type ResponseOf,
  type RosterEntry,
} from '@fitness/contract';
import { toast } from '@fitness/ui';
import { type MutationState, useMutation, useMutationState } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { queryClient } from '@/lib/query-client';
import { queryKeyOf } from '@/lib/query-keys';

/** A tap on the register. Without `expect` it is "Mark all present". */
interface Tap {
  bookingIds: string[];
  status: Attendance;
  expect?: Attendance[];
}

type TapState = MutationState<Booking[], Error, Tap>;

interface ShownMark {
  status: Attendance;
  saving: boolean;
  /** Why the last tap was not saved. */
  error: string | undefined;
}

interface AttendanceMarks {
  markOf: (entry: RosterEntry) => ShownMark;
  mark: (entry: RosterEntry, status: Attendance) => void;
  markAll: (entries: RosterEntry[]) => void;
}

const MUTATION_KEY = [markAttendance.path];

// Closing or reloading the tab would lose the taps that still wait to be sent.
addEventListener('beforeunload', (event) => {
  if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 0) event.preventDefault();
});

async function sendTap(classId: string, { bookingIds, status, expect }: Tap): Promise<Booking[]> {
  if (!expect)
    return (await api(markAllAttended, { params: { id: classId }, body: { bookingIds } })).bookings;
  const params = { id: String(bookingIds[0]) };
  return [(await api(markAttendance, { params, body: { status, expect } })).booking];
}

/** A tap that got no response may still have been saved. */
function failureOf(error: Error): string {
  return `${error instanceof NoResponseError ? 'Not confirmed' : 'Not saved'}. ${errorMessage(error)}`;
}

/** The marks that these taps may have left on the server since the last one that it confirmed. */
function unconfirmedMarks(taps: TapState[]): Attendance[] {
  return taps
    .slice(taps.findLastIndex(({ status }) => status === 'success') + 1)
    .filter(({ status, error }) => status === 'pending' || error instanceof NoResponseError)
    .flatMap(({ variables }) => variables?.status ?? []);
}

/**
 * Marks a class's register. Taps show at once and are sent in order, so the last one wins. Each
 * names the marks that this page knows of, so it cannot replace one that a colleague made since.
 */
export function useAttendanceMarks(classId: string): AttendanceMarks {
  const queryKey = queryKeyOf(getRoster, { params: { id: classId } });
  const mutationKey = [...MUTATION_KEY, classId];
  const { mutate } = useMutation({
    mutationKey,
    scope: { id: classId },
    mutationFn: (tap: Tap) => sendTap(classId, tap),
    onSuccess: async (marked) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<ResponseOf<typeof getRoster>>(
        queryKey,
        (roster) =>
          roster && {
            ...roster,
            bookings: roster.bookings.map((entry) => ({
              ...entry,
              ...marked.find(({ id }) => id === entry.id),
            })),
          },
      );
    },
    onError: (error) => toast.error('Check the register', failureOf(error)),
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
  const taps = useMutationState({ filters: { mutationKey } }) as TapState[];
  const tapsOn = ({ id }: RosterEntry): TapState[] =>
    taps.filter(({ variables }) => variables?.bookingIds.includes(id));

  function markOf(entry: RosterEntry): ShownMark {
    const stored = entry.status as Attendance;
    const { status, variables, error } = tapsOn(entry).at(-1) ?? {};
    const tapped = variables?.status ?? stored;
    const saving = status === 'pending';
    return {
      status: saving ? tapped : stored,
      saving,
      error: error && tapped !== stored ? failureOf(error) : undefined,
    };
  }

  return {
    markOf,
    mark: (entry, status) => {
      const unconfirmed = unconfirmedMarks(tapsOn(entry));
      if (status === entry.status && unconfirmed.length === 0) return;
      const expect = new Set([entry.status as Attendance, ...unconfirmed]);
      mutate({ bookingIds: [entry.id], status, expect: [...expect] });
    },
    markAll: (entries) => mutate({ bookingIds: entries.map(({ id }) => id), status: 'attended' }),
  };
}
