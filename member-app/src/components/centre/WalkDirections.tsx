import { walkLengthLabel } from '@fitness/map';
import { Callout, radius, SwitchRow, space, Text, themed } from '@fitness/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChosenWalk } from '@/hooks/walks';
import { useJourney } from '@/stores/journey';

/** What to know about the chosen walk, and then the walk in words. */
export function WalkDirections({ walk, route }: ChosenWalk): ReactNode {
  const styles = useStyles();
  const { avoidingSteps } = walk;
  return (
    <>
      {!!walk.restriction && <Callout title={walk.restriction} />}
      {route.hasSteps && (
        <Callout
          tone="caution"
          title="This walk has steps"
          detail={avoidingSteps ? undefined : 'The map shows no way round them.'}
        />
      )}
      {avoidingSteps && (
        <SwitchRow
          flush
          label="Avoid the steps"
          detail={`${walkLengthLabel(avoidingSteps.metres)}. The map may not show every step or kerb.`}
          value={route === avoidingSteps}
          onChange={(avoidSteps) => useJourney.setState({ avoidSteps })}
        />
      )}
      {route.usesPrivateWay && (
        <Callout
          title="Part of this walk is on a private way"
          detail={`The map shows no public way to the entrance${route === avoidingSteps ? ' without steps' : ''}.`}
        />
      )}
      <View role="list" aria-label={`The walk from ${walk.name}`} style={styles.list}>
        {route.directions.map((sentence, index) => (
          <View key={index} accessible role="listitem" style={styles.item}>
            <Text variant="caption" tone="neutral" style={styles.number}>
              {index + 1}
            </Text>
            <Text style={styles.sentence}>{sentence.replace(/(\d) (k?m)\b/g, '$1\u00a0$2')}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = themed((palette) => ({
  list: { gap: space.sm },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  number: {
    minWidth: 22,
    paddingVertical: 3,
    marginTop: 1,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.neutral.tint,
  },
  sentence: { flex: 1 },
}));
