import { StyleSheet, View } from 'react-native';
import { cardStyles, Column, Icon, Pill, ProgressBar, Row, Text, Touchable } from '@/components/ui';
import { EMBLEMS, type Emblem } from '@/constants/emblems';
import { space, tiles } from '@/constants/theme';
import type { Day } from '@/domain/calendar';
import type { RoadmapStop } from '@/domain/forecast';
import { useText } from '@/locales/useText';
import { Bend } from './Bend';

const STATE_TONES = { passed: 'right', active: 'brand', locked: 'quiet' } as const;

function Fact({ emblem, text }: { emblem: Emblem; text: string }) {
  return (
    <Row>
      <Icon name={emblem.icon} size={15} color={tiles[emblem.color].ink} />
      <Text variant="small" color="secondary" numberOfLines={2} fill>
        {text}
      </Text>
    </Row>
  );
}

function StopCard({ stop, day, onPress }: { stop: RoadmapStop; day: Day; onPress(): void }) {
  const { t, local, date } = useText();
  const { state, items, completion, number, fromScore, toScore } = stop;
  const namesOf = (kind: 'part' | 'vocab' | 'grammar') =>
    items
      .filter((item) => item.kind === kind)
      .map((item) =>
        'title' in item ? local(item.title) : t('part.numbered', { part: item.part }),
      )
      .join(' · ');
  return (
    <Touchable
      onPress={onPress}
      style={[cardStyles.card, state === 'active' && cardStyles.featured, styles.card]}
    >
      <View>
        <Row spread>
          <Text variant="label" color="muted">
            {t('milestone.numbered', { number })}
          </Text>
          <Pill tone={STATE_TONES[state]} label={t(`status.${state}`)} />
        </Row>
        <Text variant="heading" color={state === 'locked' ? 'secondary' : 'text'}>
          {t('milestone.range', { fromScore, toScore })}
        </Text>
      </View>
      {state === 'active' && (
        <ProgressBar share={completion / 100} label={t('plan.completion', { completion })} />
      )}
      <Column gap="xs">
        {state !== 'passed' && (
          <>
            <Fact emblem={EMBLEMS.parts} text={namesOf('part')} />
            <Fact emblem={EMBLEMS.vocab} text={namesOf('vocab')} />
            <Fact emblem={EMBLEMS.grammar} text={namesOf('grammar')} />
          </>
        )}
        <Text variant="label" color={state === 'active' ? 'brand' : 'muted'}>
          {t(state === 'passed' ? 'roadmap.passedOn' : 'roadmap.doneBy', { date: date(day) })}
        </Text>
      </Column>
    </Touchable>
  );
}

interface Props {
  stops: RoadmapStop[];
  /** When it was passed, or when its plan would be done. */
  dayOf(stop: RoadmapStop): Day;
  onOpen(stop: RoadmapStop): void;
}

export function Road({ stops, dayOf, onOpen }: Props) {
  const { t } = useText();
  const [first, last] = [stops[0], stops.at(-1)];
  if (!first || !last) return null;
  const arrived = last.state === 'passed';
  return (
    <View>
      <Bend index={0} kind="start" score={first.fromScore} reached>
        <Text variant="section">{t('roadmap.start', { score: first.fromScore })}</Text>
      </Bend>
      {stops.map((stop) => (
        <Bend
          key={stop.id}
          index={stop.number}
          kind={stop.state}
          score={stop.toScore}
          reached={stop.state !== 'locked'}
        >
          <StopCard stop={stop} day={dayOf(stop)} onPress={() => onOpen(stop)} />
        </Bend>
      ))}
      <Bend index={stops.length + 1} kind="target" score={last.toScore} reached={arrived}>
        <Text variant="section">
          {arrived ? t('home.reached') : t('roadmap.target', { score: last.toScore })}
        </Text>
      </Bend>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: space.sm, padding: space.md },
});
