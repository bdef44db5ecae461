import { type MembershipChoice, personalDetails, testCard, type User } from '@fitness/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type Control, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { type JoinMutation, useJoinMutation } from '@/hooks/memberships';

const schema = personalDetails.extend({ testCard: testCard.optional() });
type Typed = z.input<typeof schema>;
type Checked = z.output<typeof schema>;

export type JoinControl = Control<Typed, unknown, Checked>;

interface JoinFormState {
  control: JoinControl;
  submit: () => void;
  mutation: JoinMutation;
}

/** What was typed is still there after a look back at the other memberships. */
let draft: { userId: string; typed: Typed } | undefined;

function defaultValuesFor({ id, name, dateOfBirth, phone }: User): Typed {
  if (draft?.userId === id) return draft.typed;
  return {
    name: name ?? '',
    dateOfBirth: dateOfBirth?.split('-').reverse().join('/') ?? '',
    phone: phone ?? '',
  };
}

export function useJoinForm(choice: MembershipChoice, user: User): JoinFormState {
  const { control, handleSubmit, setError, subscribe } = useForm({
    resolver: zodResolver(schema),
    defaultValues: defaultValuesFor(user),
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

  const mutation = useJoinMutation((problems) => {
    for (const field of personalDetails.keyof().options) {
      const message = problems[field];
      if (message) setError(field, { message }, { shouldFocus: true });
    }
  });
  const submit = handleSubmit(
    (details) => mutation.offline || mutation.mutate({ ...details, ...choice }),
  );
  return { control, mutation, submit: () => void submit() };
}
