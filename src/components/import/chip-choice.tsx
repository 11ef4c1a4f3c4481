import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/theme/tokens';

interface ChipChoiceProps<Value> {
  title: string;
  values: readonly Value[];
  /** Undefined when none of `values` applies. */
  value: Value | undefined;
  getLabel?(value: Value): string;
  onChange(value: Value): void;
}

/** A titled, wrapping row of exclusive choices. */
export function ChipChoice<Value>({
  title,
  values,
  value,
  getLabel = String,
  onChange,
}: ChipChoiceProps<Value>): ReactElement {
  return (
    <View style={styles.choice}>
      <Text variant="label" color="primary">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} style={styles.chips}>
        {values.map((option) => (
          <Chip
            key={String(option)}
            role="radio"
            aria-checked={option === value}
            variant={option === value ? 'filled' : 'surface'}
            label={getLabel(option)}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
