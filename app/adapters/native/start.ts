import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { createApp } from '../../src/app';
import type { Capabilities } from '../../src/capabilities';

export function startOnPhone(capabilities: Capabilities) {
  const { App } = createApp(capabilities);
  AppRegistry.registerComponent(name, () => App);
}
