import { pluralise } from '@fitness/text';
import { Button, Callout, Row, RowGroup, SwitchRow } from '@fitness/ui';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import {
  type HealthReading,
  uploadIfAgreed,
  useDeleteUploadedWeeksMutation,
  useUploadedWeeksQuery,
  useUploadFailed,
} from '@/hooks/activity';
import { type HealthLink, setHealthLink, useHealthLink } from '@/stores/health-link';

/** The consent to upload. Withdrawing it takes effect at once, even offline, and then deletes. */
export function Sharing({ reading }: { reading: HealthReading | undefined }): ReactNode {
  const { link } = useHealthLink();
  const uploadFailed = useUploadFailed();
  const held = useUploadedWeeksQuery().data?.weeks.length ?? 0;
  const erase = useDeleteUploadedWeeksMutation();
  const sharing = link === 'sharing';
  const upload = (): void => void uploadIfAgreed(Array.isArray(reading) ? reading : []);
  const change = (to: HealthLink): void => {
    setHealthLink(to);
    if (to === 'sharing') upload();
    else if (sharing) erase.mutate();
  };

  return (
    <>
      {link !== 'off' && (
        <RowGroup>
          <SwitchRow
            label="Share weekly totals"
            detail="The centre keeps each week’s minutes, workout count and badges with your account. Turning this off deletes them."
            value={sharing}
            disabled={erase.isPending}
            onChange={(agreed) => change(agreed ? 'sharing' : 'linked')}
          />
          <Row
            icon={Unplug}
            title="Disconnect health"
            role="button"
            onPress={() => change('off')}
          />
        </RowGroup>
      )}
      {sharing && uploadFailed && (
        <Callout announce tone="caution" title="Your latest totals aren’t uploaded yet">
          <Button
            compact
            kind="secondary"
            label="Upload now"
            disabled={erase.offline}
            onPress={upload}
          />
        </Callout>
      )}
      {!sharing && held > 0 && (
        <Callout title={`The centre still holds ${pluralise(held, 'week')} of your totals`}>
          <Button
            compact
            kind="danger"
            label="Delete uploaded totals"
            busy={erase.isPending}
            disabled={erase.offline}
            onPress={erase.mutate}
          />
        </Callout>
      )}
    </>
  );
}
