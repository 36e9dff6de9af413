import { Platform } from 'react-native';
import { FUNCTIONS_REGION } from '@/domain/api';

// Expo inlines each `process.env.EXPO_PUBLIC_…` at build time, so each is written out in full.

/** Set only by the scripts that start the emulators. */
export const emulators = JSON.parse(process.env.EXPO_PUBLIC_EMULATORS || 'null') as {
  host: string;
  app: number;
  auth: number;
  firestore: number;
  functions: number;
} | null;

export const firebaseOptions = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
};

export const missingSettings = [
  ...(firebaseOptions.apiKey ? [] : ['EXPO_PUBLIC_FIREBASE_API_KEY']),
  ...(firebaseOptions.projectId ? [] : ['EXPO_PUBLIC_FIREBASE_PROJECT_ID']),
];

// Beside the emulators, the server that serves the app serves the media too.
export const mediaBaseUrl = emulators
  ? `${Platform.OS === 'web' ? '' : `http://${emulators.host}:${emulators.app}`}/media`
  : process.env.EXPO_PUBLIC_MEDIA_URL ||
    `https://${FUNCTIONS_REGION}-${firebaseOptions.projectId}.cloudfunctions.net/media`;

export const googleClientId = Platform.select({
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  default: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
});

export const googleSignIn = googleClientId ? 'real' : emulators ? 'test' : 'off';
