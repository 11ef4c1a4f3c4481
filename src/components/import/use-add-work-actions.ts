import { useRouter } from 'expo-router';

import type { IconName } from '@/components/ui/icons';
import { useRuntime } from '@/runtime/runtime-context';

interface AddWorkAction {
  name: 'importFile' | 'openAddress' | 'hearDemo';
  icon: IconName;
  onPress(): void;
}

export function useAddWorkActions(): AddWorkAction[] {
  const { importer } = useRuntime();
  const router = useRouter();
  return [
    { name: 'importFile', icon: 'folder', onPress: () => void importer.pickFiles() },
    { name: 'openAddress', icon: 'address', onPress: () => router.push('/open-address') },
    { name: 'hearDemo', icon: 'headphones', onPress: () => void importer.openDemo() },
  ];
}
