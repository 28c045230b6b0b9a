// Builds the browser build when it is stale, and with `--phones` the Android and iOS bundles too.
import { run, whenStale } from './freshness.js';

const SOURCES = [
  'App.js',
  'index.js',
  'i18n.js',
  'app.config.js',
  'babel.config.js',
  'metro.config.js',
  'package.json',
  'assets',
  'locales',
  'public',
  'rules',
  'scripts',
  'src',
];

const exportApp = (options) =>
  run(`npx expo export ${options}`, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });

await whenStale('dist/web.stamp', SOURCES, async () => {
  exportApp('--platform web --output-dir dist/web');
  const { makeInstallable } = await import('./installable.js');
  await makeInstallable('dist/web');
});

if (process.argv.includes('--phones')) {
  // Hermes ships its compiler for x86-64 only on Linux.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
  exportApp(`--platform android --platform ios --output-dir dist/phones ${bytecode}`);
}
