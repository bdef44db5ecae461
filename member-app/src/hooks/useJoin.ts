import {
  checkPayment,
  getAccount,
  getMembershipTypes,
  getOwnBookings,
  HttpError,
  type Joining,
  joinerDetails,
  joinMembership,
  type MembershipType,
  testCard,
  type User,
} from '@fitness/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type Control, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { call } from '@/lib/api';
import { queryClient } from '@/lib/query-client';
import { readOf, reread } from '@/lib/reads';
import { useWrite, type Write } from './useWrite';

const schema = joinerDetails.extend({ testCard: testCard.optional() });
type Typed = z.input<typeof schema>;
type Checked = z.output<typeof schema>;

export type JoinControl = Control<Typed, unknown, Checked>;

interface Join {
  control: JoinControl;
  submit: () => void;
  write: Write<Checked & Pick<MembershipType, 'priceCents'>>;
}

/** What was typed is still there after a look back at the other memberships. */
let draft: { userId: string; typed: Typed } | undefined;

function startingValues({ id, name, dateOfBirth, phone }: User): Typed {
  if (draft?.userId === id) return draft.typed;
  return {
    name: name ?? '',
    dateOfBirth: dateOfBirth?.split('-').reverse().join('/') ?? '',
    phone: phone ?? '',
  };
}

function show(joining: Joining): void {
  const { membership } = joining;
  queryClient.setQueryData(
    readOf(checkPayment, { params: { id: membership.id } }).queryKey,
    joining,
  );
  queryClient.setQueryData(
    readOf(getAccount).queryKey,
    (account) => account && { ...account, membership },
  );
  void reread(getAccount, getOwnBookings);
}

export function useJoin({ id, priceCents }: MembershipType, user: User): Join {
  const { control, handleSubmit, setError, subscribe } = useForm({
    resolver: zodResolver(schema),
    defaultValues: startingValues(user),
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          draft = { userId: user.id, typed: values };
        },
      }),
    [subscribe, user.id],
  );

  const write: Join['write'] = useWrite({
    mutationFn: (details, idempotencyKey) =>
      call(joinMembership, { body: { ...details, membershipTypeId: id }, idempotencyKey }),
    onSuccess: show,
    onError: async (error) => {
      const problems = error instanceof HttpError ? error.fields : undefined;
      // The server may have committed before its answer was lost, or this picture was out of date.
      if (!problems) return reread(getAccount, getMembershipTypes);
      for (const field of joinerDetails.keyof().options) {
        const message = problems[field];
        if (message) setError(field, { message }, { shouldFocus: true });
      }
    },
  });
  const submit = handleSubmit(
    (details) => write.offline || write.mutate({ ...details, priceCents }),
  );
  return { control, write, submit: () => void submit() };
}
