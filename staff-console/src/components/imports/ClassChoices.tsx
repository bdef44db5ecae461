import { dateInput, type ImportLayout } from '@fitness/contract';
import { Section, SwitchRow, TextField } from '@fitness/ui';
import type { ReactNode } from 'react';
import { formatDay } from '@/lib/format';
import { type ChoiceErrors, type Choices, isWeekly } from './choices';
import { FieldGrid } from './FieldGrid';

const ENDS = [
  ['from', 'Repeat weekly from'],
  ['to', 'Repeat weekly until'],
] as const;

interface ClassChoicesProps {
  layout: ImportLayout;
  choices: Choices;
  errors: ChoiceErrors;
  onChange: (choices: Choices) => void;
}

export function ClassChoices({ layout, choices, errors, onChange }: ClassChoicesProps): ReactNode {
  return (
    <Section title="Schedule">
      {isWeekly(layout, choices) && (
        <FieldGrid>
          {ENDS.map(([end, label]) => {
            const date = dateInput.safeParse(choices[end]).data;
            return (
              <TextField
                key={end}
                label={label}
                hint={date ? formatDay(date) : 'Day first, such as 25/01/2027'}
                error={errors[end]}
                value={choices[end]}
                onChangeText={(text) => onChange({ ...choices, [end]: text })}
              />
            );
          })}
        </FieldGrid>
      )}
      <SwitchRow
        flush
        label="Tell members about the new classes"
        detail="They go into the day’s one push, as they enter the 14-day timetable"
        value={choices.announce}
        onChange={(announce) => onChange({ ...choices, announce })}
      />
    </Section>
  );
}
