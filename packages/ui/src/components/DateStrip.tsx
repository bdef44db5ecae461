import { monthLabel, weekdayLabel } from '@fitness/time';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { themed, usePalette } from '../theme/themed';
import { radius, space } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DayChipProps {
  date: string;
  isToday: boolean;
  selected: boolean;
  mark: string | undefined;
  onChange: (date: string) => void;
}

const DayChip = memo(({ date, isToday, selected, mark, onChange }: DayChipProps): ReactNode => {
  const styles = useStyles();
  const palette = usePalette();
  const textStyle = { color: selected ? palette.page : palette.text };
  const weekday = isToday ? 'Today' : weekdayLabel(date);
  const day = Number(date.slice(8));
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      // It starts with the visible text, so that voice control can match it.
      aria-label={`${weekday} ${day} ${monthLabel(date)}${mark ? `, ${mark}` : ''}`}
      onPress={() => onChange(date)}
      style={[styles.chip, selected && styles.selected]}
    >
      <Text variant="caption" tone="secondary" style={selected && textStyle}>
        {weekday}
      </Text>
      <Text variant="heading" style={textStyle}>
        {day}
      </Text>
      {mark && (
        <View
          style={[styles.dot, { backgroundColor: selected ? palette.page : palette.accent.text }]}
        />
      )}
    </Touchable>
  );
});

interface DateStripProps {
  /** Dublin dates, `YYYY-MM-DD`. */
  dates: readonly string[];
  today: string;
  value: string;
  onChange: (date: string) => void;
  /** Dates that get a dot, each with what the dot means. */
  marks?: Record<string, string>;
}

/** It sits inside the page's gutters, and scrolls out to the screen's edges. */
export function DateStrip({ dates, today, value, onChange, marks }: DateStripProps): ReactNode {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  // The chosen day moves to the middle, which also brings later days within reach of a mouse.
  const middle = (dates.indexOf(value) + 0.5) / dates.length;
  useEffect(() => {
    strip.current?.scrollTo({
      x: Math.max(
        0,
        Math.min(middle * contentWidth - viewportWidth / 2, contentWidth - viewportWidth),
      ),
    });
  }, [middle, contentWidth, viewportWidth]);
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
      style={styles.strip}
    >
      <View role="tablist" aria-label="Day" style={styles.days}>
        {dates.map((date) => (
          <DayChip
            key={date}
            date={date}
            isToday={date === today}
            selected={date === value}
            mark={marks?.[date]}
            onChange={onChange}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  days: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
  },
  chip: {
    minWidth: 58,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingTop: 10,
    paddingBottom: 14,
    borderRadius: 18,
    backgroundColor: palette.well,
  },
  selected: { backgroundColor: palette.text },
  dot: { position: 'absolute', bottom: 7, width: 5, height: 5, borderRadius: radius.pill },
}));
