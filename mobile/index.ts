import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Root } from './app/root';
import { refreshInBackground } from './lib/background';
import { createDevicePorts } from './lib/device';

const ports = createDevicePorts(String(Constants.expoConfig?.extra?.apiUrl));

ports.backgroundTask.define(() => refreshInBackground(ports));
registerRootComponent(() => createElement(Root, { ports }));
