import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ROUTES } from '@/app/navigation/routes';
import { Root } from '@/app/root';
import { APP } from '@/constants/app';
import { deviceStore } from '@/stores/device';
import { ACCOUNT, signInAs } from './backend';
import { nativeFaultsIn } from './nativeRules';

jest.mock('@/services/backend', () => jest.requireActual('./backend').backend);

/** React draws only between steps, and what it draws may start more work. */
const STEPS = 10;

/** Lets time pass, and fails if the app has drawn anything that a phone would not take. */
export async function wait(ms = 100) {
  for (let step = 0; step < STEPS; step++)
    await act(() => jest.advanceTimersByTimeAsync(ms / STEPS));
  expect(nativeFaultsIn(screen.toJSON())).toEqual([]);
}

/** Does something to the app, and waits for what follows. */
export async function after(action) {
  await act(async () => action());
  await wait();
}

export const tap = (name, role = 'button') => press(screen.getByRole(role, { name }));
export const press = (element) => after(() => fireEvent.press(element));

/** Starts the app; given a route, by a link to it. */
export async function launch(route, params, account = ACCOUNT) {
  const path = ROUTES[route]?.path.replace(/:(\w+)/g, (_, name) => params[name]);
  Linking.getInitialURL.mockResolvedValue(path && `${APP.id}://${path}`);
  deviceStore.setState({ restored: false });
  signInAs(account);
  render(<Root />);
  await wait();
  await wait();
}
