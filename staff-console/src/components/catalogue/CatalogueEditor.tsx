import { QueryBoundary, serverNow } from '@fitness/client/react';
import type { ReactNode } from 'react';
import { Editor } from '@/components/editor/Editor';
import { Missing } from '@/components/shell/Missing';
import { useStaffRead } from '@/hooks/useStaffRead';
import { call } from '@/lib/api';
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
      send={async ({ body }, idempotencyKey) => {
        await call(add, { body, idempotencyKey });
        return { message: pushNote ? 'Published' : 'Saved', next: path };
      }}
    />
  );
}

export function EditEntry({ catalogue, id }: { catalogue: Catalogue; id: string }): ReactNode {
  const { title, path, pushNote, fields, add, edit, editSchema = add.body } = catalogue;
  return (
    <QueryBoundary query={useStaffRead(catalogue.list)}>
      {(answer) => {
        const entry = catalogue
          .entriesOf(answer, serverNow())
          .find(({ record }) => record.id === id);
        if (!entry) return <Missing />;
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
            send={async ({ changes, ifMatch }, idempotencyKey) => {
              await call(edit, { params: { id }, body: changes, ifMatch, idempotencyKey });
              return { message: 'Saved', next: path };
            }}
          />
        );
      }}
    </QueryBoundary>
  );
}
