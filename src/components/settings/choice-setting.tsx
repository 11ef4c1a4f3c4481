import { useState, type ReactElement } from 'react';

import { ChoiceSheet } from '../ui/choice-sheet';
import type { IconName } from '../ui/icons';
import { LinkRow } from '../ui/row';

interface ChoiceSettingProps<Value> {
  icon: IconName;
  title: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows the chosen option and opens a sheet with all of them. */
export function ChoiceSetting<Value extends string | number>({
  icon,
  ...choice
}: ChoiceSettingProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <LinkRow icon={icon} title={choice.title} subtitle={chosen?.label} onPress={() => setIsOpen(true)} />
      <ChoiceSheet {...choice} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
