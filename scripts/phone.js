// `node scripts/phone.js android|ios [options of expo run]`. By itself, `expo run` writes the native
// project only once, so a key or a permission added later would never reach it.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { updateNativeProject } from './nativeProject.js';

const [platform, ...options] = process.argv.slice(2);
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

updateNativeProject(platform);
process.exitCode =
  spawnSync(process.execPath, [expo, `run:${platform}`, ...options], { stdio: 'inherit' }).status ??
  1;
