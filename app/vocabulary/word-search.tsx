import { useDeferredValue, useMemo, useState } from 'react';
import { Field, Loaded, ScreenFrame, StateView } from '@/components/ui';
import { List } from '@/components/ui/List';
import { WordRow } from '@/components/vocabulary/WordRow';
import { viewedWordIds } from '@/domain/progress';
import { wordFinder, type WordEntry } from '@/domain/wordSearch';
import { useContent } from '@/hooks/useContent';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import { useStack } from '../navigation/routes';

function WordSearch({ entries }: { entries: WordEntry[] }) {
  const { t } = useText();
  const { navigate } = useStack();
  const { state } = useLearner();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const find = useMemo(() => wordFinder(entries), [entries]);
  const found = useMemo(() => find(query), [find, query]);
  return (
    <ScreenFrame title={t('vocabulary.search')}>
      <List
        header={
          <Field
            autoFocus
            icon="search"
            label={t('vocabulary.searchLabel')}
            enterKeyHint="search"
            value={typed}
            onChangeText={setTyped}
          />
        }
        empty={
          <StateView
            icon="search"
            title={t('vocabulary.noWords')}
            hint={t('vocabulary.noWordsHint')}
          />
        }
        items={found}
        keyOf={({ id }) => id}
        draw={(word) => (
          <WordRow
            word={word}
            viewed={viewedWordIds(state, word.topicId).includes(word.id)}
            onPress={() => navigate('Word', { topicId: word.topicId, wordId: word.id })}
          />
        )}
      />
    </ScreenFrame>
  );
}

export function WordSearchScreen() {
  const { t } = useText();
  return (
    <Loaded title={t('vocabulary.search')} query={useContent('wordIndex', 'all')}>
      {({ entries }) => <WordSearch entries={entries} />}
    </Loaded>
  );
}
