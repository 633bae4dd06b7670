import { registerRootComponent } from 'expo';
import { Fragment } from 'react';
import { Platform } from 'react-native';
import { Root } from '@/app/root';
import { runBackgroundTask } from './background-task';
import { mountPanel } from './panel/panel';
import { createPhonePorts } from './phone';
import { BrowserDirection } from './stand-ins/browser-direction';
import { createBrowserPhone } from './stand-ins/browser-phone';

function createBrowserPorts() {
  const phone = createBrowserPhone();
  mountPanel(phone);
  return phone.ports;
}

const isBrowser = Platform.OS === 'web';
const Wrapper = isBrowser ? BrowserDirection : Fragment;
const ports = isBrowser ? createBrowserPorts() : createPhonePorts();

ports.backgroundTask.define(() => runBackgroundTask(ports));
registerRootComponent(() => (
  <Wrapper>
    <Root ports={ports} />
  </Wrapper>
));
