import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PictureSurface } from './picture-surface';

/** The audience sees only the picture. Progress and failures are shown on the phone. */
export function ExternalPicture(): ReactElement {
  return (
    <View style={styles.container}>
      <PictureSurface isVisible isExternal />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
