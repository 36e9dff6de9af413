// These packages have typings only for their index, which would bundle much that the app never draws.

declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}

declare module 'react-native-gesture-handler/src/components/GestureHandlerRootView' {
  export { GestureHandlerRootView as default } from 'react-native-gesture-handler';
}
