import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/runtime/runtime-context';

import { Group } from '../ui/group';
import { LinkRow } from '../ui/row';
import { ScrollScreen } from '../ui/screen';
import { AppearanceGroup } from './appearance-group';
import { PictureSizeGroup } from './picture-size-group';
import { SoundGroup } from './sound-group';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { appVersion } = useRuntime().services.device;
  return (
    <ScrollScreen title={t('tabs.settings')} isTabRoot>
      <SoundGroup />
      <PictureSizeGroup />
      <AppearanceGroup />
      <Group title={t('settings.general')}>
        <LinkRow
          icon="storage"
          title={t('settings.storage')}
          subtitle={t('settings.storageDetail')}
          onPress={() => router.push('/storage')}
        />
        <LinkRow
          icon="info"
          title={t('about.title')}
          subtitle={t('about.version', { version: appVersion })}
          onPress={() => router.push('/about')}
        />
      </Group>
    </ScrollScreen>
  );
}
