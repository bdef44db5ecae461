import { findRoom } from '@fitness/contract';
import { addressLine } from '@fitness/text';
import { Row, RowGroup } from '@fitness/ui';
import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useCentreQuery } from '@/hooks/centre';
import { useIsOnMap } from '@/hooks/map';
import { openDirections } from './contact-actions';

/** Directions in one tap, for screens other than the Centre tab, with what staff say of the room. */
export function DirectionsRow({ roomName = '' }: { roomName?: string }): ReactNode {
  const centre = useCentreQuery().data?.centre;
  const room = findRoom(centre?.rooms ?? [], roomName);
  const onMap = useIsOnMap(centre, room?.pin);
  if (!centre) return null;
  return (
    <RowGroup>
      {room && (!!room.note || onMap) && (
        <Row
          icon={DoorOpen}
          title={onMap ? `${room.name} on the map` : room.name}
          detail={room.note}
          onPress={
            onMap ? () => router.push({ pathname: '/map', params: { room: room.name } }) : undefined
          }
        />
      )}
      <Row
        icon={Navigation}
        title="Directions"
        detail={room?.pin ? `To ${room.name}` : addressLine(centre)}
        onPress={() => openDirections(centre, room)}
      />
    </RowGroup>
  );
}
