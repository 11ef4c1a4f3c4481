import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeCreditRole } from '@/components/import/describe-credit-role';
import { Group, ValueTile } from '@/components/ui/group';
import type { Work } from '@/library/work';

/** Album, genre, year and credits. A fact that the work lacks gets no row. */
export function AboutGroups({ work }: { work: Work }): ReactElement {
  const { t } = useTranslation();
  const facts = (['album', 'genre', 'year'] as const).filter((field) => work[field]);
  return (
    <>
      {facts.length > 0 && (
        <Group title={t('info.about')}>
          {facts.map((field) => (
            <ValueTile key={field} label={t(`info.${field}`)} value={String(work[field])} />
          ))}
        </Group>
      )}
      {work.credits.length > 0 && (
        <Group title={t('info.credits')}>
          {work.credits.map(({ role, name }, index) => (
            <ValueTile key={index} label={describeCreditRole(t, role)} value={name} />
          ))}
        </Group>
      )}
    </>
  );
}
