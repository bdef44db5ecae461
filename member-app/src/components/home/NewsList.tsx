import type { NewsItem } from '@fitness/contract';
import { summaryOf } from '@fitness/text';
import { inDublin, nearDayLabel } from '@fitness/time';
import { Card, RowGroup, radius, Section, space, Text, Touchable, useLargeText } from '@fitness/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hero } from '@/components/shell/Hero';
import { artworkOf } from './artwork';
import { eventLabel, isPastEvent } from './labels';

const SHOWN = 5;

interface StoryProps {
  item: NewsItem;
  now: number;
}

const opens = (item: NewsItem) => (): void => router.push(`/news/${item.id}`);

function Dateline({ item, now }: StoryProps): ReactNode {
  const isEvent = item.kind === 'event';
  return (
    <Text variant="caption" tone={isEvent && !isPastEvent(item, now) ? 'accent' : 'secondary'}>
      {isEvent ? eventLabel(item, now) : nearDayLabel(inDublin(item.publishedAt).date, now)}
    </Text>
  );
}

function LeadStory({ item, now }: StoryProps): ReactNode {
  return (
    <Card flush onPress={opens(item)}>
      <View style={styles.picture}>
        <Hero {...artworkOf(item)} />
      </View>
      <View style={styles.leadText}>
        <Dateline item={item} now={now} />
        <Text variant="headline" numberOfLines={3}>
          {item.title}
        </Text>
        {!!item.body && (
          <Text variant="small" tone="secondary" numberOfLines={2}>
            {summaryOf(item.body)}
          </Text>
        )}
      </View>
    </Card>
  );
}

function Story({ item, now }: StoryProps): ReactNode {
  const large = useLargeText();
  return (
    <Touchable role="link" onPress={opens(item)} style={styles.story}>
      <View style={styles.text}>
        <Dateline item={item} now={now} />
        <Text variant="strong" numberOfLines={large ? 6 : 3}>
          {item.title}
        </Text>
      </View>
      {!large && (
        <View style={styles.thumbnail}>
          <Hero {...artworkOf(item)} />
        </View>
      )}
    </Touchable>
  );
}

export function NewsList({ news, now }: { news: NewsItem[]; now: number }): ReactNode {
  const [lead, ...rest] = news.slice(0, SHOWN);
  if (!lead) return null;
  return (
    <Section title="Latest news">
      <LeadStory item={lead} now={now} />
      {rest.length > 0 && (
        <RowGroup>
          {rest.map((item) => (
            <Story key={item.id} item={item} now={now} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  picture: {
    aspectRatio: 2.4,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
  leadText: { gap: space.xs, padding: space.lg },
  story: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.card,
  },
  text: { flex: 1, gap: space.xs },
  thumbnail: { width: 76, height: 60, overflow: 'hidden', borderRadius: radius.field },
});
