import { errorMessage, serverNow } from '@fitness/client/react';
import { dateInput, getAttendanceReport } from '@fitness/contract';
import { addDays, inDublin } from '@fitness/time';
import { Button, Callout, FormText, Text } from '@fitness/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Actions } from '@/components/shell/Actions';
import { Page } from '@/components/shell/Page';
import { formatDayFirst } from '@/forms/parsers';
import { useAttendanceReportMutation } from '@/hooks/roster';

const SCHEMA = z.object({ from: dateInput, to: dateInput }).pipe(getAttendanceReport.query);

export function AttendanceReportPage(): ReactNode {
  const today = inDublin(serverNow()).date;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(SCHEMA),
    defaultValues: { from: formatDayFirst(addDays(today, -27)), to: formatDayFirst(today) },
  });
  const report = useAttendanceReportMutation();
  const download = handleSubmit((range) => report.mutate(range));
  const field = {
    control,
    placeholder: 'dd/mm/yyyy',
    blurOnSubmit: false,
    onSubmitEditing: () => download(),
  };
  return (
    <Page narrow label="For a spreadsheet" title="Attendance">
      <Text tone="secondary">
        A line for each class, with its capacity and how many booked, waited, attended, did not show
        and cancelled late. It names no member.
      </Text>
      <FormText {...field} name="from" label="First day" />
      <FormText {...field} name="to" label="Last day" hint="Up to a year at a time" />
      {report.error && <Callout tone="bad" title={errorMessage(report.error)} />}
      <Actions>
        <Button
          label="Download CSV"
          icon={Download}
          compact
          busy={report.isPending}
          onPress={download}
        />
      </Actions>
    </Page>
  );
}
