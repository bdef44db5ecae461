import { QueryBoundary, serverNow, useNow } from '@fitness/client/react';
import { inDublin } from '@fitness/time';
import { Callout } from '@fitness/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Editor } from '@/components/editor/Editor';
import { NotFound } from '@/components/shell/NotFound';
import { submitEntryEdit, submitNewEntry, useCatalogueQuery } from '@/hooks/catalogue';
import type { Catalogue } from './catalogue';

function EntryWarning({ catalogue }: { catalogue: Catalogue }): ReactNode {
  const draft = useWatch();
  const today = inDublin(useNow()).date;
  const warning = catalogue.warning?.(draft, today);
  return warning && <Callout announce tone="caution" {...warning} />;
}

export function NewEntry({ catalogue }: { catalogue: Catalogue }): ReactNode {
  const { title, path, noun, pushNote, fields, blank = {}, add } = catalogue;
  return (
    <Editor
      label={title}
      title={`Add ${noun}`}
      note={pushNote}
      parent={path}
      saveLabel={pushNote ? 'Publish' : 'Save'}
      fields={fields}
      schema={add.body}
      record={blank}
      warning={<EntryWarning catalogue={catalogue} />}
      mutationFn={submitNewEntry(catalogue)}
      afterSave={() => ({ message: pushNote ? 'Published' : 'Saved', next: path })}
    />
  );
}

export function EditEntry({ catalogue, id }: { catalogue: Catalogue; id: string }): ReactNode {
  const { title, path, pushNote, fields, add, editSchema = add.body } = catalogue;
  return (
    <QueryBoundary query={useCatalogueQuery(catalogue)}>
      {(data) => {
        const entry = catalogue.toEntries(data, serverNow()).find(({ record }) => record.id === id);
        if (!entry) return <NotFound />;
        return (
          <Editor
            label={title}
            title={`Edit “${entry.name}”`}
            note={pushNote && 'Once it has been live, editing does not push it again.'}
            parent={path}
            saveLabel="Save"
            fields={fields}
            schema={editSchema}
            record={entry.record}
            warning={<EntryWarning catalogue={catalogue} />}
            mutationFn={submitEntryEdit(catalogue, id)}
            afterSave={() => ({ message: 'Saved', next: path })}
          />
        );
      }}
    </QueryBoundary>
  );
}
