import { StyleSheet, View } from 'react-native';
import type { Emblem } from '@/constants/emblems';
import { radii, sizes, tiles } from '@/constants/theme';
import { Icon } from './Icon';

export function IconTile({ icon, color, size = sizes.touch }: Emblem & { size?: number }) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tiles[color].fill }]}>
      <Icon name={icon} size={size / 2} color={tiles[color].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
});
