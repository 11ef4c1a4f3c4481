import { Image } from 'expo-image';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getContourColor, type ArtworkOwner, type ArtworkSize } from '@/artwork/artwork';
import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';

const FADE_DURATION_MS = 150;

function useArtworkUri({ id, artworkPath }: ArtworkOwner, size: ArtworkSize): string | null {
  const { artwork } = useRuntime();
  const [generated, setGenerated] = useState<{ id: string; uri: string | null } | null>(null);
  const storedUri = useMemo(
    () => artwork.findUri({ id, artworkPath }, size),
    [artwork, id, artworkPath, size],
  );

  useEffect(() => {
    if (storedUri !== null) return;
    const controller = new AbortController();
    artwork.getUri({ id, artworkPath }, size, controller.signal).then(
      (uri) => controller.signal.aborted || setGenerated({ id, uri }),
      // The work keeps its plain colour, and the next mount tries again.
      (error) => console.warn(`artwork of work ${id} was not generated`, error),
    );
    return () => controller.abort();
  }, [artwork, id, artworkPath, size, storedUri]);

  return storedUri ?? (generated?.id === id ? generated.uri : null);
}

interface WorkArtworkProps {
  work: ArtworkOwner;
  /** Use `large` above about 180 dp. */
  size?: ArtworkSize;
  /** Sets the dimensions and the corners. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
}

/** The work's own artwork, or its generated contour art. */
export function WorkArtwork({ work, size = 'thumbnail', style, children }: WorkArtworkProps): ReactElement {
  const { fileSystem } = useRuntime().services;
  const { colors } = useTheme();
  const uri = useArtworkUri(work, size);
  const backgroundColor =
    work.artworkPath === null ? getContourColor(work.id) : colors.surfaceContainerHighest;
  return (
    <View
      testID={uri === null ? 'pending-artwork' : undefined}
      style={[styles.frame, { backgroundColor }, style]}
    >
      {uri !== null && (
        <Image
          source={{ uri: fileSystem.getDisplayUri(uri) }}
          alt=""
          accessible={false}
          recyclingKey={work.id}
          // The source is a local file, so a disk cache would be a second copy that outlives the work.
          cachePolicy="memory"
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
