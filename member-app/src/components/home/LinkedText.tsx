import { splitLinks } from '@fitness/text';
import { Text } from '@fitness/ui';
import { type ReactNode, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { followLink } from '@/components/centre/contact-actions';

/** A browser needs a real anchor for the keyboard, and for "open in a new tab". */
function linkProps(link: string, text: string): object {
  if (Platform.OS !== 'web') return { role: 'link', onPress: () => followLink(link, text) };
  const hrefAttrs = link.startsWith('https:') && { target: '_blank', rel: 'noopener noreferrer' };
  return { href: link, ...(hrefAttrs && { hrefAttrs }) };
}

/** Plain text whose web addresses, e-mail addresses and phone numbers can be tapped. */
export function LinkedText({ text }: { text: string }): ReactNode {
  const parts = useMemo(() => splitLinks(text), [text]);
  return (
    <Text selectable>
      {parts.map((part, index) =>
        part.link ? (
          <Text key={index} tone="accent" style={styles.link} {...linkProps(part.link, part.text)}>
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
