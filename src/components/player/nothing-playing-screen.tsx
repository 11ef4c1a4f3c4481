import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/button';
import type { IconName } from '../ui/icons';
import { ScrollScreen } from '../ui/screen';
import { StateMessage } from '../ui/state-message';

/** Takes the place of a screen about the current work while there is none. */
export function NothingPlayingScreen({ title, icon }: { title: string; icon: IconName }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ScrollScreen title={title}>
      <StateMessage icon={icon} title={t('player.emptyTitle')} message={t('player.emptyMessage')}>
        <Button label={t('player.goHome')} onPress={() => router.dismissTo('/')} />
      </StateMessage>
    </ScrollScreen>
  );
}
