import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Root } from './app/root';
import { devicePorts } from './lib/device';

const ports = devicePorts(String(Constants.expoConfig?.extra?.apiUrl));

registerRootComponent(() => createElement(Root, { ports }));
