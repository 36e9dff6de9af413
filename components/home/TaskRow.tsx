import { ListRow, type ListRowProps } from '@/components/ui';
import { EMBLEMS, PART_EMBLEMS } from '@/constants/emblems';
import { findById, findSubtopic, type Catalog, type Titled } from '@/domain/catalog';
import type { DailyTask } from '@/domain/dailyTasks';
import { TEST_QUESTIONS } from '@/domain/exam';
import { useText, type Wording } from '@/locales/useText';

function describe(
  task: DailyTask,
  catalog: Catalog,
  { t, local, partTitle }: Wording,
): ListRowProps {
  const titleOf = (item: Titled | undefined) => (item ? local(item.title) : t('task.retired'));
  switch (task.kind) {
    case 'set': {
      const set = findById(catalog.sets, task.refId);
      if (!set) return { emblem: EMBLEMS.parts, title: t('task.retired') };
      const facts = t('task.set', { number: set.number, count: set.skills.length });
      return { emblem: PART_EMBLEMS[set.part], title: partTitle(set.part), facts };
    }
    case 'mid':
    case 'end':
      return {
        emblem: EMBLEMS.vocab,
        title: titleOf(findById(catalog.vocabTopics, task.refId)),
        facts: t(`task.${task.kind}`),
      };
    case 'theory':
    case 'practice':
      return {
        emblem: EMBLEMS.grammar,
        title: titleOf(findSubtopic(catalog, task.refId)),
        facts: t(`task.${task.kind}`),
      };
    case 'wordReview':
      return {
        emblem: EMBLEMS.wordReview,
        title: t('task.wordReview'),
        facts: t('common.words', { count: task.count }),
      };
    case 'mistakes':
      return {
        emblem: EMBLEMS.mistakes,
        title: t('task.mistakes'),
        facts: t('common.questions', { count: task.count }),
      };
    case 'checkpoint':
      return {
        emblem: EMBLEMS.checkpoint,
        title: t('test.checkpoint'),
        facts: t('common.questions', { count: TEST_QUESTIONS.checkpoint }),
      };
  }
}

interface Props {
  task: DailyTask;
  catalog: Catalog;
  onPress(): void;
}

export function TaskRow({ task, catalog, onPress }: Props) {
  const wording = useText();
  const { t } = wording;
  const row = describe(task, catalog, wording);
  return (
    <ListRow
      {...row}
      facts={task.optional ? t('task.optional', { facts: row.facts }) : row.facts}
      status={
        task.done
          ? { tone: 'right', icon: 'checkmark', label: t('status.done') }
          : { tone: 'quiet', label: t('common.minutes', { count: task.minutes }) }
      }
      onPress={onPress}
    />
  );
}
