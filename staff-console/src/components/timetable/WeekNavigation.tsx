import { dateInput } from '@fitness/contract';
import { addDays } from '@fitness/time';
import { Button, RoundButton, Sheet, TextField } from '@fitness/ui';
import { router } from 'expo-router';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { Actions } from '@/components/shell/Actions';

const show = (date: string | undefined): void => router.setParams({ date });

function GoToDate({ onClose }: { onClose: () => void }): ReactNode {
  const [typed, setTyped] = useState('');
  const [fieldError, setFieldError] = useState<string>();
  function go(): void {
    const { data, error } = dateInput.safeParse(typed);
    setFieldError(error?.issues[0]?.message);
    if (!data) return;
    show(data);
    onClose();
  }
  return (
    <Sheet
      title="Go to a date"
      onClose={onClose}
      footer={<Button label="Show its week" onPress={go} />}
    >
      <TextField
        autoFocus
        label="Date"
        placeholder="dd/mm/yyyy"
        error={fieldError}
        value={typed}
        onChangeText={setTyped}
        blurOnSubmit={false}
        onSubmitEditing={go}
      />
    </Sheet>
  );
}

export function WeekNavigation({ monday }: { monday: string }): ReactNode {
  const [choosing, setChoosing] = useState(false);
  return (
    <Actions role="navigation" aria-label="Weeks">
      <RoundButton
        icon={ChevronLeft}
        label="Previous week"
        onPress={() => show(addDays(monday, -7))}
      />
      <Button label="This week" kind="secondary" compact onPress={() => show(undefined)} />
      <RoundButton icon={ChevronRight} label="Next week" onPress={() => show(addDays(monday, 7))} />
      <RoundButton icon={CalendarSearch} label="Go to a date" onPress={() => setChoosing(true)} />
      {choosing && <GoToDate onClose={() => setChoosing(false)} />}
    </Actions>
  );
}
