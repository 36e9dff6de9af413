import { format } from 'node:util';
import { appSettings, TEST_STACK } from '@/scripts/stack/stack';
import { phone } from './phone';

Object.assign(process.env, appSettings(TEST_STACK));

// Node has these, and Hermes does not.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'])
  delete Intl[name];
delete globalThis.crypto;

// React Native defines these at launch.
globalThis.navigator = { product: 'ReactNative' };

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-audio', () => jest.requireActual('./audio').expoAudio);

jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto/build/Crypto.types'),
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});

jest.mock('../node_modules/expo-asset/build/ExpoAsset', () => ({
  downloadAsync: async (url, hash, type) => `file:///bundled/${hash}.${type}`,
}));

jest.mock('react-native-gesture-handler/src/RNGestureHandlerModule', () => ({ install() {} }));

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: jest.requireActual('./phone').WINDOW,
}));

// Nothing is laid out here, and a list that measures no room draws no rows.
jest.mock('@shopify/flash-list/dist/isNewArch', () => ({ isNewArch: () => true }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const { frame } = jest.requireActual('./phone').WINDOW;
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => frame,
    measureFirstChildLayout: () => frame,
    measureItemLayout: () => ({ ...frame, height: 100 }),
  };
});

jest.useFakeTimers({
  now: new Date('2027-03-10T05:00:00Z'),
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
});

const complaints = [];
console.error = console.warn = (...parts) => complaints.push(format(...parts));

beforeEach(() => phone.reset());

afterEach(() => {
  if (complaints.length > 0) throw new Error(complaints.splice(0).join('\n\n'));
});
