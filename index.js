import { AppRegistry } from 'react-native';
import { name as componentName } from './app.json';
import { App } from './src/app/App';
import { createDeviceServices } from './src/device/createDeviceServices';
import { registerReminderBackgroundHandler } from './src/device/reminderScheduler';

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

registerReminderBackgroundHandler();
AppRegistry.registerComponent(componentName, () => Root);
