import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import { AppState, DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';
import { speaker } from './audio';

export const WINDOW = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Declares tests of what only one platform has. */
export const onlyOn = (platform, declare) => Platform.OS === platform && declare();

const listenTo = (event) => (type, listener) => DeviceEventEmitter.addListener(event, listener);
AppState.addEventListener = listenTo('appState');
Linking.addEventListener = listenTo('url');

function enter(state) {
  AppState.currentState = state;
  DeviceEventEmitter.emit('appState', state);
}

let connection = { type: 'wifi', isConnected: true };
NativeModules.RNCNetInfo.getCurrentState = async () => connection;

for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
  NativeModules[`RNC${picker}Picker`] = { open: jest.fn(), dismiss: jest.fn() };

/** Each file holds its own name. */
async function serveMedia(url) {
  const [, name, extension] = /\/media\/(\w+\.(m4a|webp))$/.exec(url) ?? [];
  if (!name) throw new Error(`No stand-in answers ${url}.`);
  const type = extension === 'm4a' ? 'audio/mp4' : 'image/webp';
  return new Response(name, { headers: { 'content-type': type } });
}

/** What the system, and the hand that holds it, can do to an app. */
export const phone = {
  async reset() {
    globalThis.fetch = jest.fn(serveMedia);
    AppState.currentState = 'active';
    phone.connect('wifi');
    speaker.reset();
    for (const entry of Paths.cache.list()) entry.delete();
    await AsyncStorage.clear();
  },

  connect(type) {
    const isConnected = type === 'unknown' ? null : type !== 'none';
    // Only Android says whether the connection leads anywhere.
    const reach = Platform.OS === 'android' && { isInternetReachable: Boolean(isConnected) };
    connection = { type, isConnected, ...reach };
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection);
  },

  /** Native modules hear of each move before JavaScript does. */
  leaveApp() {
    if (Platform.OS === 'ios') enter('inactive');
    speaker.interrupt();
    enter('background');
  },

  returnToApp() {
    speaker.endInterruption();
    enter('active');
  },

  pressBack: () => DeviceEventEmitter.emit('hardwareBackPress'),
  openLink: (url) => DeviceEventEmitter.emit('url', { url }),
};
