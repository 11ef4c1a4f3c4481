import { Image } from 'expo-image';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '@/runtime/runtime-context';
import { RADII, SPACING } from '@/theme/tokens';

import appIcon from '../../../assets/images/icon.png';
import { Wordmark } from '../home/wordmark';
import { Group, Tile } from '../ui/group';
import { LinkRow } from '../ui/row';
import { ScrollScreen } from '../ui/screen';
import { Text } from '../ui/text';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { appVersion } = useRuntime().services.device;
  return (
    <ScrollScreen title={t('about.title')}>
      <View style={styles.identity}>
        <Image source={appIcon} alt="" accessible={false} style={styles.icon} />
        <Wordmark />
        <Text isCentered>{t('about.tagline')}</Text>
        <Text variant="meta" color="onSurfaceVariant">
          {t('about.version', { version: appVersion })}
        </Text>
      </View>
      <Group title={t('about.privacy')}>
        <Tile>
          <Text>{t('about.privacyStatement')}</Text>
        </Tile>
      </Group>
      <Group title={t('about.credits')}>
        <Tile>
          <Text>{t('about.hrtfCredit')}</Text>
        </Tile>
        <LinkRow icon="licence" title={t('about.licences')} onPress={() => router.push('/licences')} />
      </Group>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg },
  icon: { width: 96, height: 96, marginBottom: SPACING.md, borderRadius: RADII.sheet },
});
