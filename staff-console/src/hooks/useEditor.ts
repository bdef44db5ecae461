import { errorMessage } from '@fitness/client/react';
import { HttpError } from '@fitness/contract';
import { toast } from '@fitness/ui';
import { type Href, router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { changesBetween } from '@/forms/changes';
import { readDraft } from '@/forms/draft';
import type { Draft, Values } from '@/forms/fields';
import { besideFields } from '@/forms/problems';
import { type DraftPlan, type Editable, type OpenDraft, useDraft } from './useDraft';
import { useStaffWrite } from './useStaffWrite';

export type Scope = 'one' | 'following';

/** What staff are about to save. */
export interface Proposal<Body> {
  body: Body;
  changes: Partial<Body>;
  /** The version that the changes were made to. */
  ifMatch: number;
  scope: Scope;
}

/** What to say after a save, and either where to go or the record to carry on with. */
type Outcome = { message: string } & ({ next: Href } | { record: Editable });

export interface EditorPlan<Body> extends DraftPlan<Body> {
  /** A rule beyond the schema. It throws a `HttpError`, as the server would. */
  check?: (proposal: Proposal<Body>) => unknown;
  send: (proposal: Proposal<Body>, idempotencyKey: string) => Promise<Outcome>;
}

interface OpenEditor<Body> extends OpenDraft {
  submit: () => void;
  /** Awaiting staff's confirmation. */
  proposal: Proposal<Body> | undefined;
  withdraw: () => void;
  save: (proposal: Proposal<Body>) => void;
  busy: boolean;
  /** Why the last try failed, where no field is to blame. */
  failure: string | undefined;
}

/** Checks and saves a form. With `reviewed`, it stops at a proposal for staff to confirm. */
export function useEditor<Body extends Values>(
  plan: EditorPlan<Body>,
  reviewed: boolean,
): OpenEditor<Body> {
  const { fields, schema, record, check, send } = plan;
  const open = useDraft(plan);
  const { form, base } = open;
  const [proposal, setProposal] = useState<Proposal<Body>>();
  const [failure, setFailure] = useState<string>();
  const sent = useRef<Draft>({});
  const onPage = useRef(false);
  useEffect(() => {
    onPage.current = true;
    return () => {
      onPage.current = false;
    };
  }, []);

  function refuse(error: unknown): void {
    setProposal(undefined);
    if (!onPage.current) {
      toast.error(`${plan.title}: not saved`, errorMessage(error));
      return;
    }
    const placed = besideFields(fields, (error instanceof HttpError && error.fields) || {});
    for (const [index, [name, message]] of placed.entries()) {
      form.setError(name, { message }, { shouldFocus: index === 0 });
    }
    if (placed.length > 0) return;
    // Sign-in explains a refused key, and the newer record a conflict.
    const explained =
      error instanceof HttpError && ['unauthorized', 'edit_conflict'].includes(error.code);
    setFailure(explained ? 'Not saved yet' : errorMessage(error));
  }

  const write = useStaffWrite({
    mutationFn: send,
    onError: refuse,
    onSuccess: (outcome) => {
      setProposal(undefined);
      toast.success(outcome.message);
      open.drop();
      if ('record' in outcome) open.carryOn(outcome.record, sent.current);
      else if (onPage.current) router.replace(outcome.next);
    },
  });

  function propose(draft: Draft): void {
    const { body } = readDraft(fields, schema, draft);
    if (!body || write.isPending) return;
    const changes = changesBetween(readDraft(fields, schema, base.draft).body ?? {}, body);
    if (record.version && Object.keys(changes).length === 0) {
      toast.info('Nothing has changed');
      return;
    }
    const next: Proposal<Body> = { body, changes, ifMatch: base.version, scope: 'one' };
    try {
      check?.(next);
    } catch (error) {
      refuse(error);
      return;
    }
    sent.current = structuredClone(draft);
    if (reviewed) setProposal(next);
    else write.mutate(next);
  }

  return {
    ...open,
    submit: () => {
      setFailure(undefined);
      void form.handleSubmit(propose)();
    },
    proposal,
    withdraw: () => write.isPending || setProposal(undefined),
    save: write.mutate,
    busy: write.isPending,
    failure,
  };
}
