import { StyleSheet } from 'react-native';
import { Picture } from '@/components/media/Picture';
import { Spoken } from '@/components/media/Spoken';
import { Card, Column, Pill, Row, Section, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import type { Example, Word } from '@/domain/content';
import type { Player } from '@/domain/playback';
import { useText } from '@/locales/useText';

function ExampleLine({ example, of, player }: { example: Example; of: string; player: Player }) {
  const { t } = useText();
  return (
    <Column style={styles.example}>
      <Spoken path={example.audio} name={t('word.exampleOf', { form: of })} player={player}>
        <Text>{example.text}</Text>
        <Text variant="small" color="muted">
          {example.translation}
        </Text>
      </Spoken>
    </Column>
  );
}

export function WordDetail({ word, player }: { word: Word; player: Player }) {
  const { t, local } = useText();
  const { headword, meaning } = word;
  return (
    <>
      <Card>
        <Picture path={word.image} label={t('word.picture', { headword })} style={styles.picture} />
        <Spoken large path={word.audio} name={headword} player={player}>
          <Text role="heading" aria-level={2} variant={headword.length > 10 ? 'heading' : 'title'}>
            {headword}
          </Text>
          <Row wrap>
            <Text variant="phonetic" color="secondary">
              /{word.ipa}/
            </Text>
            <Pill label={t(`pos.${word.pos}`)} />
          </Row>
        </Spoken>
        <Column gap="none">
          <Text variant="section" color="brandDeep">
            {meaning.vi}
          </Text>
          <Text color="secondary">{meaning.en}</Text>
        </Column>
      </Card>
      <Section title={t('word.usage')}>
        <Card>
          <Text>{local(word.usage)}</Text>
          <ExampleLine example={word.example} of={headword} player={player} />
        </Card>
      </Section>
      <Section title={t('word.family')}>
        {word.family.map(({ form, pos, meaningVi, example }) => (
          <Card key={example.audio}>
            <Column gap="none">
              <Row wrap>
                <Text variant="section">{form}</Text>
                <Pill tone="quiet" label={t(`pos.${pos}`)} />
              </Row>
              <Text color="secondary">{meaningVi}</Text>
            </Column>
            <ExampleLine example={example} of={form} player={player} />
          </Card>
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 3 / 2 },
  example: { paddingLeft: space.md, borderLeftWidth: 3, borderColor: colors.brandLine },
});
