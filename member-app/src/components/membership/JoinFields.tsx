import { personalDetails } from '@fitness/contract';
import { dateLabel } from '@fitness/time';
import { FormText } from '@fitness/ui';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { TestCards } from './TestCards';
import type { JoinControl } from './useJoinForm';

/** React Native's name for it is passed on unchanged to a browser, which has its own. */
const BIRTHDAY = (Platform.OS === 'web' ? 'bday' : 'birthdate-full') as 'birthdate-full';

interface JoinFieldsProps {
  control: JoinControl;
  hasTestCards: boolean;
  onSubmit: () => void;
}

export function JoinFields({ control, hasTestCards, onSubmit }: JoinFieldsProps): ReactNode {
  const born = personalDetails.shape.dateOfBirth.safeParse(
    useWatch({ control, name: 'dateOfBirth' }),
  );
  const testCard = useController({ control, name: 'testCard' }).field;
  return (
    <>
      <FormText
        control={control}
        name="name"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormText
        control={control}
        name="dateOfBirth"
        label="Date of birth"
        // Reading the date back catches a month that was typed first.
        hint={born.success ? dateLabel(born.data) : 'Day first, such as 25/03/2005'}
        autoComplete={BIRTHDAY}
        autoCorrect={false}
        // Only iOS has a keypad with both digits and a slash.
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
      />
      <FormText
        control={control}
        name="phone"
        label="Phone"
        hint="Outside Ireland, start with + and the country code"
        autoComplete="tel"
        inputMode="tel"
        onSubmitEditing={onSubmit}
      />
      {hasTestCards && <TestCards value={testCard.value} onChange={testCard.onChange} />}
    </>
  );
}
