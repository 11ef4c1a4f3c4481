import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SPACING } from '@/theme/tokens';

import { useAddWorkActions } from './use-add-work-actions';

const VARIANTS = { importFile: 'filled', openAddress: 'tonal', hearDemo: 'text' } as const;

export function AddWorkActions(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      {useAddWorkActions().map(({ name, icon, onPress }) => (
        <Button
          key={name}
          label={t(`import.${name}`)}
          icon={icon}
          variant={VARIANTS[name]}
          size={name === 'hearDemo' ? 'medium' : 'large'}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { alignSelf: 'stretch', gap: SPACING.sm } });
