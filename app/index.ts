// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { defaultServerUrl, name } from './app.json';
import { createPhonePorts } from './src/adapters/phone/createPhonePorts';
import { createApp } from './src/createApp';

const ports = createPhonePorts({
  defaultUrl: defaultServerUrl,
  isEditable: true,
  allowsPlainHttp: __DEV__,
});

AppRegistry.registerComponent(name, () => createApp(ports));
