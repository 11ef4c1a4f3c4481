import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';

export function NoSearchResults({ query, onClear }: { query: string; onClear(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="search"
      title={t('library.search.emptyTitle')}
      message={t('library.search.emptyMessage', { query: query.trim() })}
    >
      <Button variant="tonal" label={t('library.search.clear')} onPress={onClear} />
    </StateMessage>
  );
}
