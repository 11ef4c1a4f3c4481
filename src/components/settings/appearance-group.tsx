import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { useRuntime } from '@/runtime/runtime-context';
import { COLOR_MODES } from '@/settings/settings';
import { useSetting } from '@/settings/use-setting';

import { Group } from '../ui/group';
import { ChoiceSetting } from './choice-setting';
import { ThemePicker } from './theme-picker';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function AppearanceGroup(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  return (
    <Group title={t('settings.appearance')}>
      <ThemePicker />
      <ChoiceSetting
        icon="colorMode"
        title={t('settings.colorMode')}
        options={COLOR_MODES.map((value) => ({ value, label: t(`settings.colorModes.${value}`) }))}
        value={useSetting('colorMode')}
        onChange={(colorMode) => settings.update({ colorMode })}
      />
      <ChoiceSetting
        icon="language"
        title={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={useSetting('language')}
        onChange={(language) => settings.update({ language })}
      />
    </Group>
  );
}
