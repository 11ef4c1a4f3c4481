import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';

import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  isError?: boolean;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

/** An empty, error or offline state, centred in the space that it gets. */
export function StateMessage({ icon, title, message, isError, children }: StateMessageProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.emblem,
          { backgroundColor: isError ? colors.errorContainer : colors.secondaryContainer },
        ]}
      >
        <Icon name={icon} size={36} color={isError ? colors.onErrorContainer : colors.onSecondaryContainer} />
      </View>
      <Text role="heading" variant="headline" isCentered style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="onSurfaceVariant" isCentered style={styles.text}>
          {message}
        </Text>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  emblem: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.sheet,
  },
  text: { maxWidth: 360 },
  actions: { gap: SPACING.sm, marginTop: SPACING.lg, maxWidth: '100%' },
});
