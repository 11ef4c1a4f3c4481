import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/icons';
import { useRuntime } from '@/runtime/runtime-context';

export function useOutputDescription(): { name: string; icon: IconName; isHeadphones: boolean } {
  const { t } = useTranslation();
  const { route, isHeadphones } = useStore(useRuntime().output.store);
  return {
    name: route.name || t(`output.types.${route.type}`),
    icon: isHeadphones ? 'headphones' : 'speaker',
    isHeadphones,
  };
}

/** Returns a function that opens the system's output picker, or says where to find it. */
export function useOpenOutputPicker(): () => void {
  const { t } = useTranslation();
  const { output, notices } = useRuntime();
  return () => {
    output
      .showPicker()
      .then((isShown) => {
        if (!isShown) notices.show({ text: t('output.noPicker') });
      })
      .catch(notices.showError);
  };
}
