import { QueryBoundary, serverNow } from '@fitness/client/react';
import type { ReactNode } from 'react';
import { Editor } from '@/components/editor/Editor';
import { NotFound } from '@/components/shell/NotFound';
import { submitEntryEdit, submitNewEntry, useCatalogueQuery } from '@/hooks/catalogue';
import type { Catalogue } from './catalogue';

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
            note={pushNote && 'Editing does not push it again.'}
            parent={path}
            saveLabel="Save"
            fields={fields}
            schema={editSchema}
            record={entry.record}
            mutationFn={submitEntryEdit(catalogue, id)}
            afterSave={() => ({ message: 'Saved', next: path })}
          />
        );
      }}
    </QueryBoundary>
  );
}
