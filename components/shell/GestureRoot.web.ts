// The navigators use no gestures on the web, so it does without the library.
export { View as GestureRoot } from 'react-native';
