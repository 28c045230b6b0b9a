import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { run } from './freshness.js';

const podfile = () => existsSync('ios/Podfile') && readFileSync('ios/Podfile', 'utf8');

/** Makes `android/` or `ios/`, or carries today's settings into it. Edits such as signing stay. */
export function updateNativeProject(platform) {
  // Prebuild adds the app's libraries to `dependencies`, which every server would then install.
  const packageFile = readFileSync('package.json');
  const restore = () => writeFileSync('package.json', packageFile);
  // On Ctrl-C prebuild ends, and this process stays to restore the file.
  const stay = () => {};
  process.on('exit', restore).on('SIGINT', stay);
  const podfileBefore = podfile();
  run(`npx expo prebuild --platform ${platform} --no-clean --no-install`);
  restore();
  process.off('exit', restore).off('SIGINT', stay);
  // A Maps key changes the Podfile, but Expo installs pods again only if their lock file is missing.
  if (podfile() !== podfileBefore) rmSync('ios/Podfile.lock', { force: true });
}
