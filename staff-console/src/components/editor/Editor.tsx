import { Button, Callout, Text } from '@fitness/ui';
import { type Href, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Actions } from '@/components/shell/Actions';
import { Page } from '@/components/shell/Page';
import type { Values } from '@/forms/fields';
import type { Submission } from '@/forms/submission';
import { type EditorOptions, useEditor } from '@/forms/useEditor';
import { ConflictCallout } from './ConflictCallout';
import { DiscardDialog } from './DiscardDialog';
import { ErrorSummary } from './ErrorSummary';
import { Fields } from './Fields';

export interface ReviewProps<Body> {
  submission: Submission<Body>;
  busy: boolean;
  onConfirm: (submission: Submission<Body>) => void;
  onClose: () => void;
}

interface EditorProps<Body, Data> extends EditorOptions<Body, Data> {
  /** The small line over the title. */
  label: string;
  /** What saving will do. */
  note?: string;
  saveLabel: string;
  /** Where Cancel goes. Without it, the form stays and can be put back as it was. */
  parent?: Href;
  /** A dialog that says what saving will do, before anything is sent. */
  review?: (props: ReviewProps<Body>) => ReactNode;
  /** Buttons beside the title. */
  actions?: ReactNode;
  /** Shown over the Save button. Like `children`, it can reach the form with `useFormContext`. */
  warning?: ReactNode;
  /** Shown over the fields. */
  children?: ReactNode;
}

/** The page of every form in the console. */
export function Editor<Body extends Values, Data>(props: EditorProps<Body, Data>): ReactNode {
  const { label, title, note, saveLabel, parent, review, fields, record, children } = props;
  const editor = useEditor(props, review !== undefined);
  const { form, base, submission, busy, unsaved, conflicts } = editor;
  const [confirming, setConfirming] = useState(false);

  function discard(): void {
    setConfirming(false);
    editor.discard();
    if (parent) router.replace(parent);
    else editor.resetTo(record, form.getValues());
  }

  const footer = (
    <>
      {conflicts && (
        <ConflictCallout
          fields={fields}
          conflicts={conflicts}
          theirs={base.draft}
          record={record}
        />
      )}
      {props.warning}
      <ErrorSummary control={form.control} fields={fields} failure={editor.failure} />
      <Actions>
        <Button label={saveLabel} compact busy={busy} onPress={editor.submit} />
        {(parent || unsaved) && (
          <Button
            label={parent ? 'Cancel' : 'Discard changes'}
            kind="secondary"
            compact
            disabled={busy}
            onPress={() => (unsaved ? setConfirming(true) : discard())}
          />
        )}
      </Actions>
    </>
  );

  return (
    <FormProvider {...form}>
      <Page narrow label={label} title={title} actions={props.actions} footer={footer}>
        {!!note && <Text tone="secondary">{note}</Text>}
        {editor.resumed && <Callout title="This is what you typed earlier. It is not saved yet" />}
        {children}
        {/* Enter only opens the review, so that a stray key cannot publish or push. */}
        <Fields
          control={form.control}
          fields={fields}
          onEnter={review && !props.reviewOn ? editor.submit : undefined}
        />
        {submission &&
          review?.({ submission, busy, onConfirm: editor.save, onClose: editor.closeReview })}
        {confirming && (
          <DiscardDialog what={title} onDiscard={discard} onClose={() => setConfirming(false)} />
        )}
      </Page>
    </FormProvider>
  );
}
