import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/theme/use-window-layout';

import { useDirection } from '../ui/layout-direction';
import { DockLayout } from './dock-layout';
import { NavigationRail } from './navigation-rail';

export function TabsLayout(): ReactElement {
  const { isWide } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const railSide = useDirection() === 'rtl' ? 'right' : 'left';
  return (
    <View style={styles.row}>
      {isWide && <NavigationRail />}
      <SafeAreaInsetsContext value={isWide ? { ...insets, [railSide]: 0 } : insets}>
        <DockLayout hasNavigationBar={!isWide}>
          <Tabs tabBar={() => null} screenOptions={{ headerShown: false }} />
        </DockLayout>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' } });
