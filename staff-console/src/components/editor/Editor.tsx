import { Button, Notice, Text } from '@fitness/ui';
import { type Href, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Actions } from '@/components/shell/Actions';
import { Page } from '@/components/shell/Page';
import type { Values } from '@/forms/fields';
import { type EditorPlan, type Proposal, useEditor } from '@/hooks/useEditor';
import { DiscardQuestion } from './DiscardQuestion';
import { Fields } from './Fields';
import { TheirChanges } from './TheirChanges';
import { Verdict } from './Verdict';

export interface ReviewProps<Body> {
  proposal: Proposal<Body>;
  busy: boolean;
  onConfirm: (proposal: Proposal<Body>) => void;
  onClose: () => void;
}

interface EditorProps<Body> extends EditorPlan<Body> {
  /** The small line over the title. */
  label: string;
  /** What saving will do. */
  note?: string;
  saveLabel: string;
  /** Where Cancel goes. Without it, the form stays and can be put back as it was. */
  parent?: Href;
  /** A question that names the consequence before anything is sent. */
  review?: (props: ReviewProps<Body>) => ReactNode;
  /** Shown over the fields. */
  children?: ReactNode;
}

/** The page of every form in the console. */
export function Editor<Body extends Values>(props: EditorProps<Body>): ReactNode {
  const { label, title, note, saveLabel, parent, review, fields, record, children } = props;
  const editor = useEditor(props, review !== undefined);
  const { form, base, proposal, busy, unsaved, clashes } = editor;
  const [asking, setAsking] = useState(false);

  function discard(): void {
    setAsking(false);
    editor.drop();
    if (parent) router.replace(parent);
    else editor.carryOn(record, form.getValues());
  }

  const footer = (
    <>
      {clashes && <TheirChanges fields={fields} clashes={clashes} theirs={base.draft} />}
      <Verdict control={form.control} fields={fields} failure={editor.failure} />
      <Actions>
        <Button label={saveLabel} compact busy={busy} onPress={editor.submit} />
        {(parent || unsaved) && (
          <Button
            label={parent ? 'Cancel' : 'Discard changes'}
            kind="secondary"
            compact
            disabled={busy}
            onPress={() => (unsaved ? setAsking(true) : discard())}
          />
        )}
      </Actions>
    </>
  );

  return (
    <Page narrow label={label} title={title} footer={footer}>
      {!!note && <Text tone="secondary">{note}</Text>}
      {editor.resumed && <Notice title="This is what you typed earlier. It is not saved yet" />}
      {children}
      {/* Enter sends only as far as a question, so that a slip cannot publish or push. */}
      <Fields control={form.control} fields={fields} onEnter={review && editor.submit} />
      {proposal && review?.({ proposal, busy, onConfirm: editor.save, onClose: editor.withdraw })}
      {asking && (
        <DiscardQuestion what={title} onDiscard={discard} onClose={() => setAsking(false)} />
      )}
    </Page>
  );
}
