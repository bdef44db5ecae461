import { NoResponseError } from '@fitness/client';
import { errorMessage } from '@fitness/client/react';
import { type ErrorCode, HttpError } from '@fitness/contract';
import { toast } from '@fitness/ui';
import { type Href, router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { type MutationFn, useEndpointMutation } from '@/hooks/endpoint';
import { changedKeys, changesBetween } from './changes';
import { parseDraft } from './draft';
import { errorsByInput } from './errors';
import type { Draft, Values } from './fields';
import type { Submission } from './submission';
import { type DraftForm, type DraftOptions, type Editable, useDraft } from './useDraft';

const SAVED_EARLIER =
  'What you sent earlier did go through, without what you have changed since. Check it before you save again';

/** What to say after a save, and either where to go or the record to carry on with. */
type AfterSave = { message: string } & ({ next: Href } | { record: Editable });

export interface EditorOptions<Body, Data> extends DraftOptions<Body> {
  /** A rule beyond the schema. It throws a `HttpError`, as the server would. */
  check?: (submission: Submission<Body>) => unknown;
  /** Saves at once, and opens the review only when the server responds with this code. */
  reviewOn?: ErrorCode;
  mutationFn: MutationFn<Submission<Body>, Data>;
  afterSave: (data: Data, submission: Submission<Body>) => AfterSave;
}

interface EditorState<Body> extends DraftForm {
  submit: () => void;
  /** Awaiting staff's confirmation. */
  submission: Submission<Body> | undefined;
  closeReview: () => void;
  save: (submission: Submission<Body>) => void;
  busy: boolean;
  /** Why the last try failed, where no field has the error. */
  failure: string | undefined;
}

/** Checks and saves a form. With `reviewed`, it stops at a submission for staff to confirm. */
export function useEditor<Body extends Values, Data>(
  options: EditorOptions<Body, Data>,
  reviewed: boolean,
): EditorState<Body> {
  const { fields, schema, record, check, reviewOn, mutationFn, afterSave } = options;
  const draftForm = useDraft(options);
  const { form, base, attempt, setAttempt } = draftForm;
  const [submission, setSubmission] = useState<Submission<Body>>();
  const [failure, setFailure] = useState<string>();
  const sent = useRef<Draft>(attempt?.draft ?? {});
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  function showError(error: unknown): void {
    setSubmission(undefined);
    if (!mounted.current) {
      toast.error(`${options.title}: not saved`, errorMessage(error));
      return;
    }
    const inputErrors = errorsByInput(fields, (error instanceof HttpError && error.fields) || {});
    for (const [index, [name, message]] of inputErrors.entries()) {
      form.setError(name, { message }, { shouldFocus: index === 0 });
    }
    if (inputErrors.length > 0) return;
    // Sign-in explains a rejected key, and the newer record a conflict.
    const explained =
      error instanceof HttpError && ['unauthorized', 'edit_conflict'].includes(error.code);
    setFailure(explained ? 'Not saved yet' : errorMessage(error));
  }

  const earlier = useRef(attempt);
  const outdated = (record.version ?? 0) > base.version;
  const mutation = useEndpointMutation<Submission<Body>, Data>({
    mutationFn: (submitted, newKey) => {
      earlier.current = attempt;
      const idempotencyKey = attempt?.idempotencyKey ?? newKey;
      setAttempt({ idempotencyKey, submission: submitted, draft: sent.current });
      return mutationFn(submitted, idempotencyKey);
    },
    onError: (error, submitted) => {
      const code = error instanceof HttpError ? error.code : undefined;
      const savedEarlier = code === 'idempotency_mismatch';
      // An edit keeps the attempt that went through, to recognise it in the newer record.
      if (savedEarlier) setAttempt(record.version ? earlier.current : undefined);
      else if (!(error instanceof NoResponseError)) setAttempt(undefined);
      if (reviewOn && code === reviewOn && mounted.current) setSubmission(submitted);
      else showError(savedEarlier ? new HttpError(code, SAVED_EARLIER) : error);
    },
    onSuccess: (data, submitted) => {
      const outcome = afterSave(data, submitted);
      const typedSince = changedKeys(sent.current, form.getValues()).length > 0;
      setSubmission(undefined);
      setFailure(undefined);
      toast.success(outcome.message);
      draftForm.discard();
      if ('record' in outcome) draftForm.resetTo(outcome.record, sent.current);
      else if (outdated && typedSince) draftForm.resetTo(record, sent.current);
      else if (mounted.current) {
        // The page is as good as left, so the refetched record must not be checked below.
        mounted.current = false;
        router.replace(outcome.next);
      }
    },
  });

  // Sending the attempt again tells whose save made the newer record. It can change nothing: either
  // its key is known, or its version is stale.
  const checked = useRef(base.version);
  useEffect(() => {
    if (!attempt || !outdated || mutation.isPending || !mounted.current) return;
    if (checked.current === record.version) return;
    checked.current = record.version ?? 0;
    sent.current = attempt.draft;
    mutation.mutate(attempt.submission as Submission<Body>);
  });

  function prepare(draft: Draft): void {
    const { body } = parseDraft(fields, schema, draft);
    if (!body || mutation.isPending) return;
    const changes = changesBetween(parseDraft(fields, schema, base.draft).body ?? {}, body);
    if (record.version && Object.keys(changes).length === 0) {
      toast.info('Nothing has changed');
      return;
    }
    const next: Submission<Body> = { body, changes, ifMatch: base.version, scope: 'one' };
    try {
      check?.(next);
    } catch (error) {
      showError(error);
      return;
    }
    sent.current = structuredClone(draft);
    if (reviewed && !reviewOn) setSubmission(next);
    else mutation.mutate(next);
  }

  return {
    ...draftForm,
    submit: () => {
      setFailure(undefined);
      void form.handleSubmit(prepare)();
    },
    submission,
    closeReview: () => mutation.isPending || setSubmission(undefined),
    save: mutation.mutate,
    busy: mutation.isPending,
    failure,
  };
}
