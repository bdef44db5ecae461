import { getActivityWeeks } from '@fitness/contract';
import { pluralise } from '@fitness/rules';
import { Button, Notice, Row, RowGroup, SwitchRow, toast } from '@fitness/ui';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import type { HealthReading } from '@/hooks/useActivity';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { deleteUploaded, uploadIfAgreed, useUploadFailed } from '@/lib/activity-upload';
import { type HealthLink, setHealthLink, useHealthLink } from '@/stores/health-link';

/** The consent to upload. Withdrawing it takes effect at once, even offline, and then deletes. */
export function Sharing({ reading }: { reading: HealthReading | undefined }): ReactNode {
  const { link } = useHealthLink();
  const uploadFailed = useUploadFailed();
  const held = useRead(getActivityWeeks).data?.weeks.length ?? 0;
  const erase = useWrite({
    mutationFn: deleteUploaded,
    onSuccess: () => toast.success('Your uploaded totals are deleted'),
    onError: () => toast.error('Couldn’t delete your totals', 'No more will be uploaded.'),
  });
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
        <Notice announce tone="caution" title="Your latest totals aren’t uploaded yet">
          <Button
            compact
            kind="secondary"
            label="Upload now"
            disabled={erase.offline}
            onPress={upload}
          />
        </Notice>
      )}
      {!sharing && held > 0 && (
        <Notice title={`The centre still holds ${pluralise(held, 'week')} of your totals`}>
          <Button
            compact
            kind="danger"
            label="Delete uploaded totals"
            busy={erase.isPending}
            disabled={erase.offline}
            onPress={erase.mutate}
          />
        </Notice>
      )}
    </>
  );
}
