import { Text, Touchable, usePalette } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openFirst } from '@/device/links';
import { useCentreQuery } from '@/hooks/centre';
import { useCopyFallback } from '@/stores/copy-fallback';

async function open(url: string): Promise<void> {
  if (await openFirst([url])) return;
  useCopyFallback.setState({
    fallback: { title: 'Couldn’t open the privacy policy', what: 'Link', value: url },
  });
}

/** The centre's privacy policy, once staff have entered its address. */
export function PrivacyLink(): ReactNode {
  const url = useCentreQuery().data?.centre?.privacyUrl;
  const color = usePalette().accent.text;
  return (
    !!url && (
      <Touchable role="link" onPress={() => open(url)} style={styles.link}>
        <Text variant="smallStrong" style={[styles.text, { color }]}>
          Privacy policy
        </Text>
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});
