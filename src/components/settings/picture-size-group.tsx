import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/runtime/runtime-context';
import { VIDEO_CAPS } from '@/settings/settings';
import { useSetting } from '@/settings/use-setting';

import { Group } from '../ui/group';
import { ChoiceSetting } from './choice-setting';

export function PictureSizeGroup(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const options = VIDEO_CAPS.map((value) =>
    value === 'auto'
      ? { value, label: t('settings.capAuto'), detail: t('settings.capAutoDetail') }
      : { value, label: t('settings.capHeight', { height: value }) },
  );
  return (
    <Group title={t('settings.pictureSize')}>
      <ChoiceSetting
        icon="wifi"
        title={t('settings.capWifi')}
        options={options}
        value={useSetting('capWifi')}
        onChange={(capWifi) => settings.update({ capWifi })}
      />
      <ChoiceSetting
        icon="mobileData"
        title={t('settings.capMobile')}
        options={options}
        value={useSetting('capMobile')}
        onChange={(capMobile) => settings.update({ capMobile })}
      />
    </Group>
  );
}
