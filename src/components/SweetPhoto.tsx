import { Image } from 'expo-image';
import Candy from 'lucide-react-native/icons/candy';
import { type ReactNode, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { radii } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { createStylesHook } from '@/ui/ThemeProvider';

interface SweetPhotoProps {
  name: string;
  photoUri: string | null;
  /** A `cover` takes the width of its parent. */
  variant?: 'thumbnail' | 'cover';
  style?: StyleProp<ViewStyle>;
}

/** The photo of a sweet, or its initial if it has no photo or the file is missing. */
export function SweetPhoto({
  name,
  photoUri,
  variant = 'thumbnail',
  style,
}: SweetPhotoProps): ReactNode {
  const { files } = useServices();
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri = useMemo(() => photoUri && files.getUri('photos', photoUri), [files, photoUri]);
  const [initial] = name.trim().toUpperCase();

  return (
    <View aria-hidden style={[styles.frame, styles[variant], style]}>
      {uri && uri !== failedUri ? (
        <Image
          testID="sweet-photo"
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View testID="sweet-photo-placeholder">
          {initial ? (
            <AppText
              isFixedSize
              variant={variant === 'cover' ? 'figureHero' : 'titleMedium'}
              color="textSecondary"
            >
              {initial}
            </AppText>
          ) : (
            <Icon icon={Candy} color="textSecondary" size={36} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  thumbnail: { width: 54, height: 54, borderRadius: radii.input },
  cover: { width: '100%', aspectRatio: 4 / 3 },
}));
