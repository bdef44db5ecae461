import { type Category, category } from '@fitness/contract';
import { fullDayLabel } from '@fitness/time';
import { Select, space, Text } from '@fitness/ui';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from './categories';

const OPTIONS = [
  { value: 'all' as const, label: 'All classes' },
  ...category.options.map((value) => ({ value, label: CATEGORIES[value].label })),
];

interface CategoryFilterProps {
  category: Category | undefined;
  onPickCategory: (category: Category | undefined) => void;
}

const CategoryFilter = memo(
  (props: CategoryFilterProps): ReactNode => (
    <Select
      compact
      label="Category"
      options={OPTIONS}
      value={props.category ?? 'all'}
      onChange={(value) => props.onPickCategory(value === 'all' ? undefined : value)}
    />
  ),
);

export function DayHeading({ date, ...filter }: CategoryFilterProps & { date: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="strong" level={2} style={styles.day}>
        {fullDayLabel(date)}
      </Text>
      <CategoryFilter {...filter} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  day: { flex: 1, minWidth: 110 },
});
