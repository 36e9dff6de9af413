import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { Column } from '@/components/ui';
import { APP } from '@/constants/app';
import { colors } from '@/constants/theme';
import { usePrefetchWork } from '@/hooks/useContent';
import { useStudyTimer } from '@/hooks/useStudyTimer';
import { LaterScreen, usePreloadScreens } from './later-screen';
import { Main } from './main';
import { factsOf, ROUTES, STACK_ROUTES, type Routes } from './routes';
import { StackShell } from './shells';

const Stack = createNativeStackNavigator<Routes>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const linking: LinkingOptions<Routes> = {
  prefixes: [`${APP.id}://`],
  config: {
    initialRouteName: 'Main',
    screens: {
      Main: {
        screens: { Home: '', TestBank: 'tests', Strategies: 'strategies', Account: 'account' },
        path: '',
      },
      ...Object.fromEntries(STACK_ROUTES.map((name) => [name, ROUTES[name].path])),
    },
  },
};

const navigator = (
  <Stack.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={({ route, children }) => <StackShell name={route.name}>{children}</StackShell>}
  >
    <Stack.Screen name="Main" component={Main} />
    {STACK_ROUTES.map((name) => (
      <Stack.Screen key={name} name={name} component={LaterScreen} />
    ))}
  </Stack.Navigator>
);

export function RootStack() {
  const container = useNavigationContainerRef<Routes>();
  const [studying, setStudying] = useState(false);
  const noteRoute = () => setStudying(factsOf(container.getCurrentRoute()?.name).study ?? false);
  const noteTouch = useStudyTimer(studying);
  usePrefetchWork(studying);
  usePreloadScreens();

  return (
    <Column
      fill
      onStartShouldSetResponderCapture={() => {
        noteTouch();
        return false;
      }}
    >
      <NavigationContainer
        ref={container}
        theme={theme}
        linking={linking}
        documentTitle={{ enabled: false }}
        onReady={noteRoute}
        onStateChange={noteRoute}
      >
        {navigator}
      </NavigationContainer>
    </Column>
  );
}
