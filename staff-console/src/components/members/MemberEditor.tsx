import { addMember, editMember, type MemberDetails } from '@fitness/contract';
import type { ReactNode } from 'react';
import { Editor } from '@/components/editor/Editor';
import type { Field } from '@/forms/fields';
import { formatDayFirst } from '@/forms/parsers';
import { submitMemberEdit, submitNewMember } from '@/hooks/members';
import { NO_NAME } from '@/lib/format';

const FIELDS: Field[] = [
  { name: 'name', kind: 'text', label: 'Name', width: 'half' },
  {
    name: 'studentNumber',
    kind: 'text',
    label: 'Student number',
    hint: 'Imports match by this',
    width: 'half',
  },
  { name: 'email', kind: 'text', label: 'E-mail', width: 'half' },
  { name: 'phone', kind: 'text', label: 'Phone', width: 'half' },
  // A `date` field takes a two-digit year to be in this century.
  {
    name: 'dateOfBirth',
    kind: 'text',
    label: 'Date of birth',
    hint: 'Day first, such as 25/03/2005',
    width: 'half',
  },
];

export function NewMember(): ReactNode {
  return (
    <Editor
      label="Members"
      title="Add member"
      note="Only the name is needed. On their page you can then grant a membership and issue a sign-in code."
      parent="/members"
      saveLabel="Save"
      fields={FIELDS}
      schema={addMember.body}
      record={{}}
      mutationFn={submitNewMember}
      afterSave={({ member }) => ({ message: 'Added', next: `/members/${member.id}` })}
    />
  );
}

export function EditMember({ member }: { member: MemberDetails }): ReactNode {
  const { id, name, studentNumber, email, phoneDisplay, dateOfBirth } = member;
  return (
    <Editor
      label="Member"
      title={`Edit ${name ?? NO_NAME}`}
      note="A later import replaces these with whatever its file has."
      parent={`/members/${id}`}
      saveLabel="Save"
      fields={FIELDS}
      schema={editMember.body}
      record={{
        name,
        studentNumber,
        email,
        phone: phoneDisplay,
        dateOfBirth: dateOfBirth && formatDayFirst(dateOfBirth),
      }}
      mutationFn={submitMemberEdit(id)}
      afterSave={() => ({ message: 'Saved', next: `/members/${id}` })}
    />
  );
}
