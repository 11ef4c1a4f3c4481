import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FullListScreen } from '@/components/library/full-list-screen';
import { isLibraryRow } from '@/library/work-query';

export default function FullListRoute(): ReactElement {
  const { row } = useLocalSearchParams();
  return isLibraryRow(row) ? <FullListScreen key={row} row={row} /> : <Redirect href="/" />;
}
