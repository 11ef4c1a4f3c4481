import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Group, Tile } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { CriterionSummary, StandardSummary } from '@/loudness/delivery-summary';
import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';

function CriterionTile({ label, value, limit, isPassed }: CriterionSummary): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const verdict = t(isPassed ? 'delivery.pass' : 'delivery.fail');
  return (
    <Tile accessible aria-label={[label, value, limit, verdict].join(', ')} style={styles.row}>
      <Icon name={isPassed ? 'pass' : 'fail'} size={20} color={isPassed ? colors.success : colors.error} />
      <View style={styles.criterion}>
        <View style={styles.texts}>
          <Text>{label}</Text>
          <Text variant="meta" color="onSurfaceVariant">
            {limit}
          </Text>
        </View>
        <Text variant="subtitle" color={isPassed ? 'onSurface' : 'error'} isTabular>
          {value}
        </Text>
      </View>
    </Tile>
  );
}

/** The verdict for one delivery standard, above the criteria that lead to it. */
export function StandardGroup({ standard }: { standard: StandardSummary }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Group footer={standard.note ?? undefined}>
      <Tile accessible role="heading" style={styles.row}>
        <Text variant="title" style={styles.texts}>
          {standard.title}
        </Text>
        <View
          style={[styles.verdict, { backgroundColor: standard.isPassed ? colors.success : colors.error }]}
        >
          <Text variant="label" color="surface">
            {t(standard.isPassed ? 'delivery.pass' : 'delivery.fail')}
          </Text>
        </View>
      </Tile>
      {standard.criteria.map((criterion) => (
        <CriterionTile key={criterion.label} {...criterion} />
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.md },
  // The value moves below the texts when both do not fit.
  criterion: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  texts: { flexGrow: 1, flexShrink: 1 },
  verdict: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, borderRadius: RADII.full },
});
