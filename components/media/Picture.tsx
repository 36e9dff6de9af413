import { Image } from 'expo-image';
import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { colors, radii } from '@/constants/theme';
import type { MediaPath } from '@/domain/content';
import { useText } from '@/locales/useText';

/** Turns a picture's name into an address. */
export const PictureSource = createContext(async (path: MediaPath) => path);

interface Props {
  path: MediaPath;
  /** Absent where the picture only decorates. */
  label?: string;
  style: StyleProp<ViewStyle>;
}

export function Picture({ path, label, style }: Props) {
  const { t } = useText();
  const urlFor = use(PictureSource);
  const [urls, setUrls] = useState<Record<MediaPath, string | null>>({});
  const uri = urls[path];

  useEffect(() => {
    void urlFor(path)
      .catch(() => null)
      .then((url) => setUrls((known) => ({ ...known, [path]: url })));
  }, [urlFor, path]);

  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          source={{ uri }}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === null && <Icon name="image-outline" size={28} color={colors.muted} />}
      {uri === null && label && <Text color="secondary">{t('media.noPicture')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    overflow: 'hidden',
    backgroundColor: colors.quiet,
  },
});
