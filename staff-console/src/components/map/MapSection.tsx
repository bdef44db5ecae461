import { QueryBoundary } from '@fitness/client/react';
import type { Centre, MapStatus } from '@fitness/contract';
import { Callout, Card, Skeleton, space, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ProgressBar } from '@/components/shell/ProgressBar';
import { useMapStatusQuery } from '@/hooks/map';
import { formatDateTime } from '@/lib/format';
import { MapEditor } from './MapEditor';
import { MapUpload } from './MapUpload';

function Outcome({ uploadedAt, redrawing, problem, notes }: MapStatus): ReactNode {
  if (!uploadedAt) {
    return (
      <Callout
        tone="caution"
        title="No map has been uploaded"
        detail="With one, members see the way from the nearest stops, gates and car parks to the door."
      />
    );
  }
  if (redrawing) return <ProgressBar label="Drawing the map again for the new name or entrance" />;
  if (problem)
    return (
      <Callout tone="bad" title="The map could not be drawn for this entrance" detail={problem} />
    );
  return (
    <Callout
      title={`Drawn from the export uploaded on ${formatDateTime(uploadedAt)}`}
      detail={notes.join('\n')}
    />
  );
}

/** The Centre page's map: its state, its picture and walks, and the upload. */
export function MapSection({ centre }: { centre: Centre }): ReactNode {
  return (
    <Card style={styles.card}>
      <Text variant="heading" level={2}>
        Map and walks
      </Text>
      <QueryBoundary query={useMapStatusQuery()} skeleton={<Skeleton rows={1} height={160} />}>
        {(status) => (
          <>
            {status.map && <MapEditor centre={centre} map={status.map} status={status} />}
            <Outcome {...status} />
            <MapUpload centre={centre} hasMap={!!status.map} />
          </>
        )}
      </QueryBoundary>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
