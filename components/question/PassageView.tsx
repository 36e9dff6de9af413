import { StyleSheet, View } from 'react-native';
import { Column, IntoView, Row, Text } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import type { Passage, PassageBlock } from '@/domain/content';
import { blockQuotes } from '@/domain/highlight';
import { Marked } from './Marked';

function Block({ block, quotes }: { block: PassageBlock; quotes: string[] }) {
  if (block.type === 'table') {
    return (
      <View role="table" style={styles.table}>
        {block.rows.map((cells, row) => (
          <Row key={row} top gap="none" role="row" style={row === 0 ? styles.headRow : styles.row}>
            {cells.map((cell, column) => (
              <View key={column} role={row === 0 ? 'columnheader' : 'cell'} style={styles.cell}>
                <Text variant={row === 0 ? 'label' : 'small'}>
                  <Marked text={cell} quotes={quotes} />
                </Text>
              </View>
            ))}
          </Row>
        ))}
      </View>
    );
  }
  const text = (
    <Text>
      <Marked text={block.text} quotes={quotes} />
    </Text>
  );
  if (block.type === 'paragraph') return text;
  return (
    <View style={styles.message}>
      <Text variant="label" color="brandDeep">
        {block.from} · {block.time}
      </Text>
      {text}
    </View>
  );
}

interface Props {
  passage: Passage;
  quotes: string[];
  /** Scrolls to the first quote. */
  follow?: boolean;
}

export function PassageView({ passage: { title, fields, blocks }, quotes, follow = false }: Props) {
  const firstQuoted = blocks.find((block) => blockQuotes(block, quotes));
  return (
    <Column>
      {title ? (
        <Text variant="section">
          <Marked text={title} quotes={quotes} />
        </Text>
      ) : null}
      {fields.length > 0 && (
        <View style={styles.fields}>
          {fields.map(({ label, value }) => (
            <Text key={label} variant="small">
              <Text variant="small" color="muted">
                {label}:{' '}
              </Text>
              <Marked text={value} quotes={quotes} />
            </Text>
          ))}
        </View>
      )}
      {blocks.map((block, index) => (
        <IntoView key={index} when={follow && block === firstQuoted}>
          <Block block={block} quotes={quotes} />
        </IntoView>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { paddingBottom: space.sm, borderBottomWidth: 1, borderColor: colors.border },
  table: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.badge,
    overflow: 'hidden',
  },
  headRow: { backgroundColor: colors.brandTint },
  row: { borderTopWidth: 1, borderColor: colors.border },
  cell: { flex: 1, paddingVertical: space.sm, paddingHorizontal: 6 },
  message: { padding: space.md, borderRadius: radii.answer, backgroundColor: colors.brandTint },
});
