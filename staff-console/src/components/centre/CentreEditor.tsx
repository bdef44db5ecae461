import { type Centre, type Coordinates, centreInput } from '@fitness/contract';
import { eircodeLabel } from '@fitness/text';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { HoursReview } from '@/components/closures/HoursReview';
import { Editor } from '@/components/editor/Editor';
import { MapSection } from '@/components/map/MapSection';
import { PinWarning } from '@/components/map/PinWarning';
import type { Editable } from '@/forms/useDraft';
import { submitCentre } from '@/hooks/centre';
import { CENTRE_FIELDS, MONDAY_FIRST } from './centre-fields';

/** The form has one field for what the request has as `lat` and `lng`. */
const SCHEMA = z.preprocess(
  ({ entrance, ...rest }: { entrance?: Coordinates }) => ({ ...rest, ...entrance }),
  centreInput,
);

/** The centre as staff write it. */
function toRecord(centre: Centre): Editable {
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
        centre
          ? undefined
          : 'Members see no contacts, directions or hours until this is saved. Then you can add the map.'
      }
      saveLabel="Save"
      fields={CENTRE_FIELDS}
      schema={SCHEMA}
      record={centre ? toRecord(centre) : {}}
      reviewOn="sessions_affected"
      review={(review) => <HoursReview {...review} />}
      warning={centre && <PinWarning centre={centre} />}
      mutationFn={submitCentre}
      afterSave={(saved) => ({ message: 'Centre saved', record: toRecord(saved.centre) })}
    >
      {centre && <MapSection centre={centre} />}
    </Editor>
  );
}
