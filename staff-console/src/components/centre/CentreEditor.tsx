import { type Centre, type Coordinates, centreInput, saveCentre } from '@fitness/contract';
import { eircodeLabel } from '@fitness/rules';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Editor } from '@/components/editor/Editor';
import type { Editable } from '@/hooks/useDraft';
import { call } from '@/lib/api';
import { CENTRE_FIELDS, MONDAY_FIRST } from './centre-fields';

/** The form has one field for what the request has as `lat` and `lng`. */
const SCHEMA = z.preprocess(
  ({ entrance, ...rest }: { entrance?: Coordinates }) => ({ ...rest, ...entrance }),
  centreInput,
);

/** The centre as staff write it. */
function recordOf(centre: Centre): Editable {
  const { lat, lng, eircode, phoneDisplay, contacts, openingHours } = centre;
  return {
    ...centre,
    entrance: { lat, lng },
    eircode: eircode && eircodeLabel(eircode),
    phone: phoneDisplay,
    contacts: contacts.map((contact) => ({ ...contact, phone: contact.phoneDisplay })),
    openingHours: MONDAY_FIRST.flatMap((day) => openingHours.filter((each) => each.day === day)),
  };
}

export function CentreEditor({ centre }: { centre: Centre | null }): ReactNode {
  return (
    <Editor
      label="In the app"
      title="Centre"
      note={
        centre ? undefined : 'Members see no contacts, directions or hours until this is saved.'
      }
      saveLabel="Save"
      fields={CENTRE_FIELDS}
      schema={SCHEMA}
      record={centre ? recordOf(centre) : {}}
      send={async ({ body, ifMatch }, idempotencyKey) => {
        const saved = await call(saveCentre, { body, ifMatch, idempotencyKey });
        return { message: 'Centre saved', record: recordOf(saved.centre) };
      }}
    />
  );
}
