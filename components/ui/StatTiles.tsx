import { StyleSheet } from 'react-native';
import type { Emblem } from '@/constants/emblems';
import { radii, space, tiles } from '@/constants/theme';
import type { Figure } from './Hero';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function StatTiles({ stats }: { stats: (Figure & Emblem)[] }) {
  return (
    <Row top>
      {stats.map(({ icon, color, value, label }) => (
        <Column
          key={label}
          accessible
          gap="none"
          fill
          centered
          style={[styles.tile, { backgroundColor: tiles[color].fill }]}
        >
          <Icon name={icon} color={tiles[color].ink} />
          <Text variant="heading">{value}</Text>
          <Text variant="caption" color="secondary" centered>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: space.md, paddingHorizontal: space.xs, borderRadius: radii.button },
});
