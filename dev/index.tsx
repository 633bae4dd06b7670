import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { Root } from '@/app/root';
import { runBackgroundTask } from './background-task';
import { mountPanel } from './panel/panel';
import { createPhonePorts } from './phone';
import { createBrowserPhone } from './stand-ins/browser-phone';

function createBrowserPorts() {
  const phone = createBrowserPhone();
  mountPanel(phone);
  return phone.ports;
}

const ports = Platform.OS === 'web' ? createBrowserPorts() : createPhonePorts();

ports.backgroundTask.define(() => runBackgroundTask(ports));
registerRootComponent(() => <Root ports={ports} />);
