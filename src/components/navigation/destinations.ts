import { usePathname, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/runtime/runtime-context';

import type { IconName } from '../ui/icons';

const TABS = [
  { name: 'home', path: '/', icon: 'home', selectedIcon: 'homeFilled' },
  { name: 'playlists', path: '/playlists', icon: 'playlist', selectedIcon: 'playlist' },
  { name: 'downloads', path: '/downloads', icon: 'download', selectedIcon: 'download' },
  { name: 'settings', path: '/settings', icon: 'settings', selectedIcon: 'settingsFilled' },
] as const;

export interface Destination {
  name: (typeof TABS)[number]['name'];
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress(): void;
}

export function useDestinations(): Destination[] {
  const { t } = useTranslation();
  const { device } = useRuntime().services;
  const router = useRouter();
  const pathname = usePathname();
  return TABS.map(({ name, path, icon, selectedIcon }) => ({
    name,
    label: t(`tabs.${name}`),
    icon: pathname === path ? selectedIcon : icon,
    isSelected: pathname === path,
    onPress() {
      device.playSelectionHaptic();
      router.navigate(path);
    },
  }));
}
