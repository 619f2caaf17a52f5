import 'react-native-get-random-values';
import './global.css';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeDevice } from './src/shared/infrastructure/device/createNativeDevice';

const device = createNativeDevice();

AppRegistry.registerComponent(appName, () => () => <App device={device} />);
