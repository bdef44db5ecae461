import { QueryBoundary } from '@fitness/client/react';
import { sendClassMessage } from '@fitness/contract';
import { FormText, Skeleton, Text, toast } from '@fitness/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { BookingConfirmSheet } from '@/components/bookings/BookingConfirmSheet';
import { classLabel, type NamedClass } from '@/components/bookings/labels';
import { DiscardDialog } from '@/components/editor/DiscardDialog';
import { MemberReachSummary } from '@/components/members/MemberReachSummary';
import { useClassMessageMutation, useClassMessageReachQuery } from '@/hooks/roster';

export function ClassMessageSheet({
  onClose,
  ...named
}: NamedClass & { onClose: () => void }): ReactNode {
  const { id, status } = named.session;
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(sendClassMessage.body),
    defaultValues: { body: '' },
  });
  const [discarding, setDiscarding] = useState(false);
  const reach = useClassMessageReachQuery(id);
  const send = useClassMessageMutation(id, {
    onSuccess: () => {
      toast.success('Message sent');
      onClose();
    },
  });
  if (discarding)
    return (
      <DiscardDialog what="your message" onDiscard={onClose} onClose={() => setDiscarding(false)} />
    );
  return (
    <BookingConfirmSheet
      mutation={send}
      title="Message this class"
      confirmLabel="Send"
      keepLabel="Close without sending"
      onConfirm={handleSubmit((message) => send.mutate(message))}
      onClose={() => (getValues('body').trim() ? setDiscarding(true) : onClose())}
    >
      <Text variant="strong">{classLabel(named)}</Text>
      <FormText
        autoFocus
        multiline
        numberOfLines={3}
        control={control}
        name="body"
        label="Message"
        hint={`For everyone ${status === 'cancelled' ? 'who was ' : ''}booked or waiting. It cannot be called back`}
      />
      <QueryBoundary query={reach} skeleton={<Skeleton rows={1} height={62} />}>
        {(data) => <MemberReachSummary reach={data.reach} />}
      </QueryBoundary>
    </BookingConfirmSheet>
  );
}
