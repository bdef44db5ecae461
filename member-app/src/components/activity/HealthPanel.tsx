import { useNow } from '@fitness/client/react';
import { GOAL_MINUTES } from '@fitness/contract';
import { Button, EmptyView, ErrorView, Skeleton, toast } from '@fitness/ui';
import { useMutation } from '@tanstack/react-query';
import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import type { HealthSource } from '@/device/health-source';
import { type Activity, WEEKS_READ } from '@/hooks/activity';
import { setHealthLink } from '@/stores/health-link';
import { ThisWeek } from './ThisWeek';

/** The way to connect, the week once connected, or what to do when nothing can be read. */
export function HealthPanel(props: Activity & { source: HealthSource }): ReactNode {
  const { source, linked, reading, refresh } = props;
  const now = useNow();
  const visit = useMutation({
    mutationFn: (step: 'requestAccess' | 'openSettings') => source[step](),
    onSuccess: () => (linked ? refresh() : setHealthLink('linked')),
    onError: () => toast.error(`Couldn’t open ${source.name}`, 'Try again.'),
  });
  const connect = { busy: visit.isPending, onPress: () => visit.mutate('requestAccess') };
  const { data } = reading;

  if (!linked) {
    return (
      <EmptyView
        icon={HeartPulse}
        title={`Aim for ${GOAL_MINUTES} minutes`}
        detail={`Connect ${source.name} to count each week’s workouts and earn badges.`}
      >
        <Button label="Connect health" {...connect} />
      </EmptyView>
    );
  }
  if (reading.isError) {
    return (
      <ErrorView
        title="Couldn’t read your workouts"
        detail={`There was no answer from ${source.name}.`}
        busy={connect.busy}
        onRetry={connect.onPress}
      />
    );
  }
  if (data === undefined) return <Skeleton rows={2} height={220} />;
  if (Array.isArray(data) && data.length > 0) return <ThisWeek weeks={data} now={now} />;

  const guidance = {
    unavailable: { title: `Can’t reach ${source.name}`, detail: source.advice.unavailable },
    denied: { title: 'Health access is off', detail: source.advice.denied },
    empty: {
      title: 'No workouts found',
      detail: `If you have recorded any in the last ${WEEKS_READ} weeks, access may be off. ${source.advice.denied}`,
    },
  }[Array.isArray(data) ? 'empty' : data];
  return (
    <EmptyView icon={HeartOff} {...guidance}>
      {data !== 'unavailable' && (
        <Button label="Open Settings" onPress={() => visit.mutate('openSettings')} />
      )}
      <Button label="Try again" kind="secondary" {...connect} />
    </EmptyView>
  );
}
