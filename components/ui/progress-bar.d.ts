// The package has typings only for its index, which also pulls in four shapes that we do not draw.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
