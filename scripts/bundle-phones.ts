// Hermes bundles catch imports that only the web accepts. They need no Apple or Android SDK.
import { exportApp } from './expo';

await exportApp('test-results/phones', ['--platform', 'ios', '--platform', 'android']);
console.log('Bundled for iOS and Android.');
