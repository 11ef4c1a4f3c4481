import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from './row';
import { Sheet } from './sheet';

interface ChoiceSheetProps<Value> {
  isOpen: boolean;
  title: string;
  message?: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

/** Exclusive choices. Choosing one closes the sheet. */
export function ChoiceSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheet
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup">
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            title={option.label}
            subtitle={option.detail}
            isSelected={option.value === value}
            onPress={() => {
              sheet.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
