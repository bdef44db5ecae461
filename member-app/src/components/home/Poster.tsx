import { radius, usePalette } from '@fitness/ui';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';

/** An item's picture, whole and as wide as the page. One that cannot be loaded takes no room. */
export function Poster({ uri }: { uri: string }): ReactNode {
  const { well } = usePalette();
  const [aspectRatio, setAspectRatio] = useState(16 / 9);
  const [failed, setFailed] = useState(false);
  if (failed) return null;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel="The item’s picture"
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height || aspectRatio)}
      onError={() => setFailed(true)}
      style={{ width: '100%', aspectRatio, borderRadius: radius.field, backgroundColor: well }}
    />
  );
}
