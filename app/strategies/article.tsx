import { Card, Hero, Loaded, Screen } from '@/components/ui';
import { RichText } from '@/components/ui/RichText';
import { useContent } from '@/hooks/useContent';
import { useText } from '@/locales/useText';
import type { ScreenProps } from '../navigation/routes';

export function ArticleScreen({ route }: ScreenProps<'Article'>) {
  const { t, local, partTitle } = useText();
  return (
    <Loaded title={t('tabs.Strategies')} query={useContent('article', route.params.articleId)}>
      {({ part, title, body, author }) => (
        <Screen title={partTitle(part)}>
          <Hero
            look="soft"
            title={local(title)}
            hint={author ? t('strategies.author', author) : t('strategies.sample')}
          />
          <Card>
            <RichText html={local(body)} />
          </Card>
        </Screen>
      )}
    </Loaded>
  );
}
