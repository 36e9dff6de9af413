import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { TabBar } from '@/components/shell/TabBar';
import type { IconName } from '@/constants/emblems';
import { stageOf } from '@/domain/roadmap';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import { AccountScreen } from '../account/account';
import { PlacementScreen } from '../exams/placement';
import { HomeScreen } from '../home/home';
import { TargetScreen } from '../roadmap/target';
import { LaterScreen } from './later-screen';
import type { TabRoutes } from './routes';
import { TabShell } from './shells';

const Tabs = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  TestBank: 'documents',
  Strategies: 'bulb',
  Account: 'person',
};

function MainTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useText();
  const tabs = (state.routeNames as (keyof TabRoutes)[]).map((name, index) => ({
    label: t(`tabs.${name}`),
    icon: ICONS[name],
    selected: index === state.index,
    onPress: () => navigation.navigate(name),
  }));
  return <TabBar tabs={tabs} />;
}

const tabs = (
  <Tabs.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={({ children }) => <TabShell>{children}</TabShell>}
    tabBar={(props) => <MainTabBar {...props} />}
  >
    <Tabs.Screen name="Home" component={HomeScreen} />
    <Tabs.Screen name="TestBank" component={LaterScreen} />
    <Tabs.Screen name="Strategies" component={LaterScreen} />
    <Tabs.Screen name="Account" component={AccountScreen} />
  </Tabs.Navigator>
);

/** The bottom of the stack is whatever the learner's state calls for. */
export function Main() {
  const stage = stageOf(useLearner().state);
  if (stage === 'placement') return <PlacementScreen />;
  return stage === 'target' ? <TargetScreen /> : tabs;
}
