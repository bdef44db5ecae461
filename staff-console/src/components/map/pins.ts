import { type Coordinates, coordinatePair } from '@fitness/contract';
import { useWatch } from 'react-hook-form';

/** A pin as the Centre form now has it. */
export interface FormPin {
  /** The path of its input. */
  field: string;
  label: string;
  /** None while the input is blank or not valid. */
  at: Coordinates | undefined;
}

/** The entrance's pin, and each room's. */
export function useFormPins(): [entrance: FormPin, ...rooms: FormPin[]] {
  const [entrance, rooms]: [string, { name: string; pin: string }[] | undefined] = useWatch({
    name: ['entrance', 'rooms'],
  });
  const pin = (field: string, label: string, typed: string): FormPin => ({
    field,
    label,
    at: coordinatePair.safeParse(typed).data,
  });
  return [
    pin('entrance', 'The entrance', entrance),
    ...(rooms ?? []).map((room, index) =>
      pin(`rooms.${index}.pin`, room.name.trim() || `Room ${index + 1}`, room.pin),
    ),
  ];
}
