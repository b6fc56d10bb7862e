import { AppRegistry, type RootTag } from 'react-native';
import { App } from '../src/shell/app';

/** The worker downloads the whole app and catalog, so it waits for the first screen to have what it needs. */
const WORKER_DELAY_MS = 2000;

AppRegistry.registerComponent('app', () => App);
AppRegistry.runApplication('app', { rootTag: document.getElementById('root') as unknown as RootTag, initialProps: {} });

// Browsers offer service workers only on HTTPS and localhost.
if (import.meta.env.PROD && 'serviceWorker' in navigator) {
  setTimeout(() => navigator.serviceWorker.register('/sw.js').catch(console.warn), WORKER_DELAY_MS);
}
