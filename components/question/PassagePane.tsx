import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Scroll, Text, Touchable } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import type { Passage } from '@/domain/content';
import { passageQuotes } from '@/domain/highlight';
import { useText } from '@/locales/useText';
import { PassageView } from './PassageView';

/** The upper half of a reading page, so that text and question are always both in reach. */
export function PassagePane({ passages, quotes }: { passages: Passage[]; quotes: string[] }) {
  const { t } = useText();
  const [enlarged, setEnlarged] = useState(false);
  const [tab, setTab] = useState({ index: 0, quoted: '' });
  const quoted = quotes.join();
  if (tab.quoted !== quoted) {
    const holder = passages.findIndex((passage) => passageQuotes(passage, quotes));
    setTab({ index: holder < 0 ? tab.index : holder, quoted });
  }
  const shown = passages[tab.index];

  return (
    <View style={[styles.pane, enlarged && styles.enlarged]}>
      <Row gap="none" style={styles.bar}>
        <Row gap="none" top fill role="tablist">
          {passages.map((passage, index) => (
            <Touchable
              key={index}
              role="tab"
              aria-selected={passage === shown}
              onPress={() => setTab({ index, quoted })}
              style={[styles.tab, passage === shown && styles.selected]}
            >
              <Text variant="label" color={passage === shown ? 'brand' : 'muted'} numberOfLines={2}>
                {passages.length > 1 && `${index + 1}. `}
                {t(`passage.${passage.kind}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
        <IconButton
          tone="bare"
          icon={enlarged ? 'contract' : 'expand'}
          label={t(enlarged ? 'question.shrinkText' : 'question.enlargeText')}
          onPress={() => setEnlarged(!enlarged)}
        />
      </Row>
      <Scroll key={tab.index}>
        {shown && <PassageView follow passage={shown} quotes={quotes} />}
      </Scroll>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    borderBottomWidth: 2,
    borderColor: colors.brandLine,
    backgroundColor: colors.card,
  },
  enlarged: { flex: 4 },
  bar: { paddingHorizontal: space.sm, borderBottomWidth: 1, borderColor: colors.border },
  tab: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.brand },
});
