// Must be first: it defines crypto.getRandomValues, which uuid calls.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native/createNativeServices';

// Created outside React because this registers Notifee's background handler,
// which Android can invoke while no component is mounted.
const services = createNativeServices();

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
