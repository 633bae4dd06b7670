import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { Root } from '@/app/root';
import { refreshInBackground } from '@/lib/background';
import { mountPanel } from './panel/panel';
import { phonePorts } from './phone';
import { createBrowserPhone } from './stand-ins/browser-phone';

function browserPorts() {
  const phone = createBrowserPhone();
  mountPanel(phone);
  return phone.ports;
}

const ports = Platform.OS === 'web' ? browserPorts() : phonePorts();

ports.backgroundTask.define(() => refreshInBackground(ports));
registerRootComponent(() => <Root ports={ports} />);
