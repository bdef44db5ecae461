import { addressLine } from '@fitness/text';
import { Row, RowGroup } from '@fitness/ui';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useCentreQuery } from '@/hooks/centre';
import { openDirections } from './contact-actions';

/** Directions in one tap, for screens other than the Centre tab. */
export function DirectionsRow(): ReactNode {
  const centre = useCentreQuery().data?.centre;
  return (
    centre && (
      <RowGroup>
        <Row
          icon={Navigation}
          title="Directions"
          detail={addressLine(centre)}
          onPress={() => openDirections(centre)}
        />
      </RowGroup>
    )
  );
}
