import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = (name) =>
  process.env.PATH.split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find(existsSync);

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM ?? onPath('chromium-headless-shell') ?? onPath('chromium'),
  args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream', '--disable-quic'],
};

export const SMALL_PHONE = {
  viewport: { width: 360, height: 640 },
  hasTouch: true,
  // `LOCALE=pt-BR` runs the tests in Portuguese.
  locale: process.env.LOCALE ?? 'en-US',
};
