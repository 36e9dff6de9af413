import { Button, Card, Hero, Loaded, Screen } from '@/components/ui';
import { RichText } from '@/components/ui/RichText';
import { useContent } from '@/hooks/useContent';
import { useSession } from '@/hooks/useSession';
import { useText } from '@/locales/useText';
import type { ScreenProps } from '../navigation/routes';

export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>) {
  const { t, local } = useText();
  const { record } = useSession();
  const { subtopicId } = route.params;

  function finish() {
    record({ type: 'lessonRead', subtopicId });
    navigation.replace('TheoryQuiz', { subtopicId });
  }

  return (
    <Loaded title={t('grammar.lesson')} query={useContent('subtopic', subtopicId)}>
      {({ title, lesson }) => (
        <Screen
          title={t('grammar.lesson')}
          footer={<Button label={t('grammar.toTheory')} onPress={finish} />}
        >
          <Hero look="soft" title={local(title)} />
          <Card>
            <RichText html={local(lesson)} />
          </Card>
        </Screen>
      )}
    </Loaded>
  );
}
