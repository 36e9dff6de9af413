const USUAL_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  firestoreSocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

/** One set of local servers. A project whose id starts with `demo-` can reach nothing real. */
export interface Stack {
  projectId: string;
  /** Where the app finds them. */
  host: string;
  /** Where they listen. */
  bind: string;
  ports: typeof USUAL_PORTS;
}

const LOOPBACK = { host: '127.0.0.1', bind: '127.0.0.1' };

export const DEV_STACK: Stack = { projectId: 'demo-toeic', ...LOOPBACK, ports: USUAL_PORTS };

const offset = Number(process.env.TEST_PORT_OFFSET ?? 10_000);

/** Apart from `npm start` in project, ports and data. */
export const TEST_STACK: Stack = {
  projectId: `demo-toeic-test-${offset}`,
  ...LOOPBACK,
  ports: Object.fromEntries(
    Object.entries(USUAL_PORTS).map(([name, port]) => [name, port + offset]),
  ) as Stack['ports'],
};

export const TEST_WEB_BUILD = '.cache/web';

export const addressOf = ({ host, ports }: Stack, server: keyof Stack['ports']) =>
  `${host}:${ports[server]}`;

export const urlOf = (stack: Stack, server: keyof Stack['ports']) =>
  `http://${addressOf(stack, server)}`;

/** The settings that point a build of the app at a stack. */
export function appSettings(stack: Stack) {
  const { app, auth, firestore, functions } = stack.ports;
  return {
    EXPO_PUBLIC_EMULATORS: JSON.stringify({ host: stack.host, app, auth, firestore, functions }),
    EXPO_PUBLIC_FIREBASE_API_KEY: 'demo-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: stack.projectId,
  };
}
