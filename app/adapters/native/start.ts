import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { App } from '../../src/App';
import type { Capabilities } from '../../src/capabilities';
import { startDevice } from '../../src/startDevice';

export function startOnPhone(capabilities: Capabilities) {
  const device = startDevice(capabilities);
  AppRegistry.registerComponent(name, () => () => createElement(App, { device }));
}
