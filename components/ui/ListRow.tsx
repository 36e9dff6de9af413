import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Emblem } from '@/constants/emblems';
import { colors, space } from '@/constants/theme';
import { cardStyles } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Pill, type PillProps } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  emblem?: Emblem;
  /** In place of an emblem. */
  leading?: ReactNode;
  title: string;
  facts?: string;
  status?: PillProps;
  onPress?(): void;
  disabled?: boolean;
  children?: ReactNode;
}

export function ListRow(props: ListRowProps) {
  const { emblem, leading, title, facts, status, onPress, disabled, children } = props;
  const style = [cardStyles.card, styles.row];
  const body = (
    <>
      <Row gap="md">
        {emblem ? <IconTile {...emblem} /> : leading}
        <Column gap="none" fill>
          <Text variant="strong">{title}</Text>
          {facts !== undefined && (
            <Text variant="small" color="muted">
              {facts}
            </Text>
          )}
        </Column>
        {status && (
          <View style={styles.status}>
            <Pill {...status} />
          </View>
        )}
        {!status && onPress && <Icon name="chevron-forward" color={colors.fieldBorder} />}
      </Row>
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} disabled={disabled} style={style}>
      {body}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {body}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md, gap: space.sm },
  status: { maxWidth: '40%' },
});
