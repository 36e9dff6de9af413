import { Hero, ListRow, ScreenFrame, Section } from '@/components/ui';
import { List } from '@/components/ui/List';
import { PART_EMBLEMS } from '@/constants/emblems';
import { PARTS } from '@/domain/exam';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import { useStack } from '../navigation/routes';

export function StrategiesScreen() {
  const { t, local, partTitle } = useText();
  const { navigate } = useStack();
  const { articles } = useLearner().catalog;
  return (
    <ScreenFrame title={t('tabs.Strategies')}>
      <List
        header={<Hero title={t('strategies.heading')} hint={t('strategies.hint')} />}
        items={PARTS}
        keyOf={String}
        draw={(part) => (
          <Section title={partTitle(part)}>
            {articles
              .filter((article) => article.part === part)
              .map(({ id, title }) => (
                <ListRow
                  key={id}
                  emblem={PART_EMBLEMS[part]}
                  title={local(title)}
                  onPress={() => navigate('Article', { articleId: id })}
                />
              ))}
          </Section>
        )}
      />
    </ScreenFrame>
  );
}
