/** The argument of react-native-web's `onKeyDown`, which React Native's types lack. */
export interface KeyEvent {
  nativeEvent: { key: string };
  preventDefault: () => void;
}
