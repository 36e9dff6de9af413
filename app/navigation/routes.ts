import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = Record<'Home' | 'TestBank' | 'Strategies' | 'Account', undefined>;

type Attempt = { attemptId: string };
type Topic = { topicId: string };
type Subtopic = { subtopicId: string };

/** Parameters can come from a typed address, so they are text, and each screen checks its own. */
export type Routes = {
  Main: NavigatorScreenParams<TabRoutes> | undefined;
  Placement: undefined;
  Target: undefined;
  Roadmap: undefined;
  Plan: { milestoneId: string };
  Pace: undefined;
  Progress: undefined;
  Checkpoint: undefined;
  BankTest: { formId: string };
  Runner: Attempt;
  Result: Attempt;
  Review: Attempt;
  Parts: undefined;
  Part: { part: string };
  PracticeSet: { setId: string };
  Mistakes: undefined;
  MistakeReview: { part?: string; skill?: string } | undefined;
  Vocabulary: undefined;
  WordSearch: undefined;
  VocabTopic: Topic;
  Word: Topic & { wordId: string };
  VocabQuiz: Topic & { quiz: string };
  WordReview: undefined;
  Grammar: undefined;
  GrammarTopic: Topic;
  Subtopic: Subtopic;
  Lesson: Subtopic;
  TheoryQuiz: Subtopic;
  GrammarPractice: Subtopic;
  Article: { articleId: string };
  Points: undefined;
  Renew: undefined;
};

export type StackRoute = Exclude<keyof Routes, 'Main'>;
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Destination = { [Name in StackRoute]: [Name, Routes[Name]] }[StackRoute];

export const useStack = () => useNavigation<NativeStackNavigationProp<Routes>>();

/** Returns to Home, and from there opens a destination if one is given. */
export function useStartOver() {
  const { popTo, push } = useStack();
  return (destination?: Destination) => {
    popTo('Main', { screen: 'Home' });
    if (destination) push(...destination);
  };
}

interface RouteFacts {
  path: string;
  /** Behind the Expired gate. */
  paid?: true;
  /** Time here counts as study. */
  study?: true;
}

export const ROUTES: Record<StackRoute, RouteFacts> = {
  Placement: { path: 'placement' },
  Target: { path: 'target' },
  Roadmap: { path: 'roadmap' },
  Plan: { path: 'roadmap/:milestoneId' },
  Pace: { path: 'pace' },
  Progress: { path: 'progress' },
  // These two gate themselves, since a test that was begun in time may finish.
  Checkpoint: { path: 'checkpoint' },
  BankTest: { path: 'tests/:formId' },
  Runner: { path: 'attempts/:attemptId', study: true },
  Result: { path: 'attempts/:attemptId/result' },
  Review: { path: 'attempts/:attemptId/review', study: true },
  Parts: { path: 'parts', paid: true },
  Part: { path: 'parts/:part', paid: true },
  PracticeSet: { path: 'practice/:setId', paid: true, study: true },
  Mistakes: { path: 'mistakes', paid: true },
  MistakeReview: { path: 'mistakes/review', paid: true, study: true },
  Vocabulary: { path: 'vocabulary', paid: true },
  WordSearch: { path: 'words', paid: true },
  VocabTopic: { path: 'vocabulary/:topicId', paid: true, study: true },
  Word: { path: 'vocabulary/:topicId/words/:wordId', paid: true, study: true },
  VocabQuiz: { path: 'vocabulary/:topicId/quiz/:quiz', paid: true, study: true },
  WordReview: { path: 'words/review', paid: true, study: true },
  Grammar: { path: 'grammar', paid: true },
  GrammarTopic: { path: 'grammar/:topicId', paid: true },
  Subtopic: { path: 'subtopics/:subtopicId', paid: true, study: true },
  Lesson: { path: 'subtopics/:subtopicId/lesson', paid: true, study: true },
  TheoryQuiz: { path: 'subtopics/:subtopicId/theory', paid: true, study: true },
  GrammarPractice: { path: 'subtopics/:subtopicId/practice', paid: true, study: true },
  Article: { path: 'strategies/:articleId', study: true },
  Points: { path: 'points' },
  Renew: { path: 'renew' },
};

export const STACK_ROUTES = Object.keys(ROUTES) as StackRoute[];

export const factsOf = (name = ''): Partial<RouteFacts> => ROUTES[name as StackRoute] ?? {};
