import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '@/runtime/runtime-context';
import { SPACING } from '@/theme/tokens';

import { RoomCanvas } from './room-canvas';
import { useLiveRoom } from './use-live-room';
import { WorkCaption } from './work-caption';

/** The room for an audience: no controls, and the camera that the phone steers. */
export function ExternalMonitor(): ReactElement {
  const { monitor } = useRuntime();
  const { view, sources } = useLiveRoom();
  return (
    <View testID="external-monitor" style={styles.display}>
      <RoomCanvas view={view} namedSources={sources} source={monitor.getFrameState} />
      <View style={styles.caption}>
        <WorkCaption isLarge />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, justifyContent: 'flex-end', padding: SPACING.lg },
  caption: { width: '45%', flexDirection: 'row' },
});
