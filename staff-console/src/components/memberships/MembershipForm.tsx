import { errorMessage } from '@fitness/client/react';
import { HttpError } from '@fitness/contract';
import { Callout, ConfirmSheet, toast } from '@fitness/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { type Control, type FieldValues, useForm } from 'react-hook-form';
import { DiscardDialog } from '@/components/editor/DiscardDialog';
import { type MembershipEndpoint, useMembershipMutation } from '@/hooks/memberships';

export interface Rejection {
  title: string;
  detail: string;
}

/** What the member's page gives each of its sheets. */
export interface SheetHost {
  onClose: () => void;
  /** The server will not take this however it is typed. The page keeps saying so. */
  onRejected: (rejection: Rejection) => void;
}

interface MembershipFormProps extends SheetHost {
  title: string;
  confirmLabel: string;
  destructive?: boolean;
  /** The toast once it is saved. */
  saved: string;
  endpoint: MembershipEndpoint;
  id: string;
  defaultValues: FieldValues;
  /** The price and end date that these values put on screen, for the server to hold to. */
  shown?: (values: FieldValues) => FieldValues;
  children: (control: Control, values: FieldValues) => ReactNode;
}

function rejectionOf({ message }: HttpError, paymentRef: unknown): Rejection {
  if (!paymentRef) return { title: 'Not recorded', detail: `${message}.` };
  return {
    title: `Not recorded: receipt ${paymentRef}`,
    detail: `${message}. If you took money that is not needed, give it back at the till.`,
  };
}

/** A sheet that makes one change to a membership. A warning from the server takes a second press. */
export function MembershipForm(props: MembershipFormProps): ReactNode {
  const { endpoint, id, defaultValues, shown, onClose, onRejected } = props;
  const form = useForm({ resolver: zodResolver(endpoint.body), defaultValues });
  const values = form.watch();
  const { dirtyFields } = form.formState;
  const [discarding, setDiscarding] = useState(false);
  const [warning, setWarning] = useState<{ message: string; typed: unknown }>();
  const warned = warning && warning.typed === values.paymentRef;

  const mutation = useMembershipMutation(endpoint, id, {
    onSuccess: () => {
      toast.success(props.saved);
      onClose();
    },
    onError: (error, body) => {
      if (!(error instanceof HttpError)) return;
      if (error.code === 'payment_warning') {
        setWarning({ message: error.message, typed: form.getValues('paymentRef') });
      } else if (error.fields) {
        for (const [name, message] of Object.entries(error.fields))
          form.setError(name, { message });
      } else {
        onRejected(rejectionOf(error, body.paymentRef));
      }
    },
  });
  const submit = form.handleSubmit((body) =>
    mutation.mutate({ ...body, ...shown?.(body), warn: !warned }),
  );
  const close = (): void => {
    if (mutation.isPending) return;
    if (dirtyFields.paymentRef) setDiscarding(true);
    else onClose();
  };

  if (discarding) {
    const keep = (): void => setDiscarding(false);
    return <DiscardDialog what="this receipt" onDiscard={onClose} onClose={keep} />;
  }
  const { error } = mutation;
  return (
    <ConfirmSheet
      title={props.title}
      confirmLabel={warned ? 'Record it anyway' : props.confirmLabel}
      keepLabel="Go back"
      destructive={props.destructive}
      busy={mutation.isPending}
      onConfirm={submit}
      onClose={close}
    >
      {props.children(form.control, values)}
      {warned && (
        <Callout announce tone="caution" title="Not recorded yet" detail={warning.message} />
      )}
      {error && !(error instanceof HttpError) && (
        <Callout
          tone="bad"
          title="Couldn’t confirm that it was saved"
          detail={`${errorMessage(error)}. Trying again will not record it twice.`}
        />
      )}
    </ConfirmSheet>
  );
}
