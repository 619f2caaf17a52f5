import '../../global.css';
import './preview.css';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { browserDevice } from './browserDevice';

AppRegistry.registerComponent('Aplomb', () => () => (
  <App device={browserDevice} />
));
AppRegistry.runApplication('Aplomb', {
  rootTag: document.getElementById('root'),
});
