import { useMemo, useState } from 'react';
import { Button, Card, Hero, Loaded, Screen, Text, Toggle } from '@/components/ui';
import { findById } from '@/domain/catalog';
import { isOffered, questionsOf, type PracticeSet } from '@/domain/content';
import { EXAM_SECONDS_PER_QUESTION, sectionOf } from '@/domain/exam';
import { pagesOf } from '@/domain/pages';
import { useContent, usePrefetchMedia } from '@/hooks/useContent';
import { useLearner } from '@/hooks/useLearner';
import { useRun } from '@/hooks/useRun';
import { useText } from '@/locales/useText';
import type { ScreenProps } from '../navigation/routes';
import { PracticeFlow } from './practice-flow';

function SetPractice({ title, set }: { title: string; set: PracticeSet }) {
  const { t, partTitle } = useText();
  const pages = useMemo(() => pagesOf(set.groups.filter(isOffered)), [set]);
  const run = useRun('set', questionsOf(pages).length, set.id);
  const reading = sectionOf(set.part) === 'reading';
  const [started, setStarted] = useState(reading);
  const [assisted, setAssisted] = useState(false);
  usePrefetchMedia(set);

  if (started) {
    const examPace = reading ? EXAM_SECONDS_PER_QUESTION[set.part] : undefined;
    return <PracticeFlow sources={[set]} {...{ title, pages, run, assisted, examPace }} />;
  }
  const label = t(Object.keys(run.choices).length > 0 ? 'common.continue' : 'common.start');
  return (
    <Screen
      title={title}
      footer={<Button icon="play" label={label} onPress={() => setStarted(true)} />}
    >
      <Hero title={partTitle(set.part)} hint={t(`part.directions.${set.part}`)} />
      <Card>
        <Toggle label={t('practice.assist')} on={assisted} onChange={setAssisted} />
        <Text variant="small" color="secondary">
          {t(assisted ? 'practice.assistOn' : 'practice.assistOff')}
        </Text>
      </Card>
    </Screen>
  );
}

export function PracticeSetScreen({ route }: ScreenProps<'PracticeSet'>) {
  const { t } = useText();
  const outline = findById(useLearner().catalog.sets, route.params.setId);
  const title = outline ? t('practice.setOfPart', { ...outline }) : t('practice.title');
  return (
    <Loaded title={title} query={useContent('set', route.params.setId)}>
      {(set) => <SetPractice key={set.id} title={title} set={set} />}
    </Loaded>
  );
}
