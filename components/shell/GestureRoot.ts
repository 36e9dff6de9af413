export { default as GestureRoot } from 'react-native-gesture-handler/src/components/GestureHandlerRootView';
