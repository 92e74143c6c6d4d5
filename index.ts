import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { phoneDevice } from './src/services/device/phoneDevice';

registerRootComponent(() => createElement(App, { device: phoneDevice }));
