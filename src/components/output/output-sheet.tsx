import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Row, SwitchRow } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useRuntime } from '@/runtime/runtime-context';
import { SPACING } from '@/theme/tokens';

import { useOpenOutputPicker, useOutputDescription } from './use-output';

function DisplayGroup(): ReactElement | null {
  const { t } = useTranslation();
  const { presentation } = useRuntime();
  const { content, hasChoice } = useStore(presentation.store);
  if (!content) return null;
  return (
    <Group>
      <Row
        icon="display"
        title={t('output.display')}
        subtitle={content === 'monitor' ? t('output.displayHint') : undefined}
      />
      {hasChoice && (
        <SwitchRow
          title={t('output.showPicture')}
          isOn={content === 'picture'}
          onChange={(isOn) => presentation.chooseContent(isOn ? 'picture' : 'monitor')}
        />
      )}
    </Group>
  );
}

export function OutputSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { output } = useRuntime();
  const { name, icon, isHeadphones } = useOutputDescription();
  const isPhoneSpeaker = useStore(output.store, (state) => state.route.type === 'speaker');
  const openPicker = useOpenOutputPicker();
  return (
    <Sheet isOpen={isOpen} title={t('output.title')} onClose={onClose}>
      <View style={styles.content}>
        <Group>
          <Row icon={icon} title={name} subtitle={t(isHeadphones ? 'output.spatial' : 'output.lostNote')} />
          {!isPhoneSpeaker && (
            <SwitchRow
              title={t('output.isHeadphones')}
              subtitle={t('output.isHeadphonesHint')}
              isOn={isHeadphones}
              onChange={output.setIsHeadphones}
            />
          )}
        </Group>
        <DisplayGroup />
        <Button icon="cast" label={t('output.choose')} variant="tonal" onPress={openPicker} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
