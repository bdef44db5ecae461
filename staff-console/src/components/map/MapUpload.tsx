import { errorMessage } from '@fitness/client/react';
import { type Centre, MAX_EXPORT_MEGABYTES } from '@fitness/contract';
import { Button, Callout, Text } from '@fitness/ui';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { Actions } from '@/components/shell/Actions';
import { ProgressBar } from '@/components/shell/ProgressBar';
import { useUploadMapMutation } from '@/hooks/map';
import { pickFile } from '@/lib/pick-file';

/** Where to get an export, and its upload. */
export function MapUpload({ centre, hasMap }: { centre: Centre; hasMap: boolean }): ReactNode {
  const { mutate, isPending, error, sent, variables: file } = useUploadMapMutation();
  const exportPage = `https://www.openstreetmap.org/export#map=17/${centre.lat}/${centre.lng}`;

  async function choose(): Promise<void> {
    const chosen = await pickFile('.osm,.xml');
    if (chosen) mutate(chosen);
  }

  return (
    <>
      <Text variant="small" tone="secondary">
        On openstreetmap.org, choose Export, select about 1 km square with the centre in the middle,
        and save map.osm. Include the nearest bus stops. The limit is {MAX_EXPORT_MEGABYTES} MB.
      </Text>
      <Actions>
        <Button
          compact
          kind={hasMap ? 'secondary' : 'primary'}
          icon={Upload}
          label={hasMap ? 'Upload a new export' : 'Upload an export'}
          busy={isPending}
          onPress={choose}
        />
        <Button
          compact
          kind="quiet"
          icon={ExternalLink}
          label="Open OpenStreetMap"
          onPress={() => window.open(exportPage, '_blank', 'noopener')}
        />
      </Actions>
      {isPending &&
        (sent < 1 ? (
          <ProgressBar label={`Sending ${file?.name}`} percent={Math.round(sent * 100)} />
        ) : (
          <ProgressBar label="Drawing the map and finding the walks" />
        ))}
      {error && (
        <Callout
          tone="bad"
          title={`${file?.name} was not used${hasMap ? ', and the map is as it was' : ''}`}
          detail={errorMessage(error)}
        />
      )}
    </>
  );
}
