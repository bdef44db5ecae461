import { toNestErrors } from '@hookform/resolvers';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { type Resolver, type UseFormReturn, useForm } from 'react-hook-form';
import type { z } from 'zod';
import {
  type Attempt,
  type DraftBase,
  removeDraft,
  saveDraft,
  useDraftStore,
} from '@/stores/drafts';
import { changedKeys, merge } from './changes';
import { parseDraft, toDraft } from './draft';
import { errorsByInput } from './errors';
import type { Draft, Field, Values } from './fields';

export type Editable = Values & { version?: number };

export interface DraftOptions<Body> {
  title: string;
  fields: Field[];
  /** The contract's schema for the request. */
  schema: z.ZodType<Body>;
  /** The record as last read, or what a new one starts with. */
  record: Editable;
}

export interface DraftForm {
  form: UseFormReturn<Draft>;
  base: DraftBase;
  unsaved: boolean;
  /** It was typed on an earlier visit to the page. */
  resumed: boolean;
  /** Set once someone else has changed the record: the fields that both changed. */
  conflicts: string[] | undefined;
  /** It is kept with the draft, so that saving after a return to the page repeats nothing. */
  attempt: Attempt | undefined;
  setAttempt: (attempt: Attempt | undefined) => void;
  /** Resets the form to `record`, keeping whatever was typed since `sent`. */
  resetTo: (record: Editable, sent: Draft) => void;
  discard: () => void;
}

function resolverFor<Body>({ fields, schema }: DraftOptions<Body>): Resolver<Draft> {
  return (draft, _, options) => {
    const { body, errors } = parseDraft(fields, schema, draft);
    if (body) return { values: draft, errors: {} };
    const entries = errorsByInput(fields, errors).map(([name, message]) => [
      name,
      { type: 'contract', message },
    ]);
    return { values: {}, errors: toNestErrors(Object.fromEntries(entries), options) };
  };
}

/** A form that keeps its text when the page is left, or someone else edits the same record. */
export function useDraft<Body>(options: DraftOptions<Body>): DraftForm {
  const { title, fields, record } = options;
  const toBase = (from: Editable): DraftBase => ({
    version: from.version ?? 0,
    draft: toDraft(fields, from),
  });
  const [path] = useState(usePathname());
  const [stored, setStored] = useState(() => useDraftStore.getState()[path]);
  const [base, setBase] = useState(() => stored?.base ?? toBase(record));
  const [attempt, setAttempt] = useState(stored?.attempt);
  const [conflicts, setConflicts] = useState<string[]>();
  const form = useForm<Draft>({
    defaultValues: stored?.draft ?? base.draft,
    resolver: resolverFor(options),
  });

  useEffect(() => {
    const store = (): void => {
      const draft = structuredClone(form.getValues());
      if (changedKeys(base.draft, draft).length > 0)
        saveDraft(path, { title, base, draft, attempt });
      else removeDraft(path);
    };
    store();
    return form.subscribe({ formState: { values: true }, callback: store });
  }, [form, base, path, title, attempt]);

  function rebase(newer: Editable, since: Draft): string[] {
    const next = toBase(newer);
    const merged = merge(since, form.getValues(), next.draft);
    form.reset(merged.draft);
    setBase(next);
    return merged.conflicts;
  }

  useEffect(() => {
    // With an attempt outstanding, the newer record may be this form's own save.
    if (attempt || (record.version ?? 0) <= base.version) return;
    const conflicting = rebase(record, base.draft);
    setConflicts((earlier = []) => [...new Set([...earlier, ...conflicting])]);
  });

  const unsaved = useDraftStore((drafts) => path in drafts);
  return {
    form,
    base,
    unsaved,
    resumed: unsaved && stored !== undefined,
    conflicts: unsaved ? conflicts : undefined,
    attempt,
    setAttempt,
    resetTo: (saved, sent) => {
      rebase(saved, sent);
      setAttempt(undefined);
      setStored(undefined);
      setConflicts(undefined);
    },
    discard: () => removeDraft(path),
  };
}
