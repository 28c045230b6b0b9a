// Makes an exported browser build one that installs to the home screen and starts with no signal.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import sharp from 'sharp';
import app from '../app.config.js';
import { writeServiceWorker } from './serviceWorker.js';

const ICON_SIDES = [192, 512];
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function writeManifest(folder) {
  await mkdir(path.join(folder, 'icons'));
  const icons = [];
  for (const side of ICON_SIDES) {
    const src = `/icons/${side}.png`;
    await sharp(app.icon).resize(side).png({ palette: true }).toFile(path.join(folder, src));
    icons.push({ src, sizes: `${side}x${side}`, type: 'image/png', purpose: 'any maskable' });
  }
  const manifest = {
    name: app.name,
    short_name: 'Crew Field',
    start_url: '/',
    display: 'standalone',
    orientation: app.orientation,
    theme_color: app.web.themeColor,
    background_color: app.web.themeColor,
    icons,
  };
  await writeFile(path.join(folder, 'manifest.json'), JSON.stringify(manifest));
}

async function compressScripts(folder) {
  const scripts = (await readdir(folder, { recursive: true })).filter((it) => it.endsWith('.js'));
  await Promise.all(
    scripts.flatMap((name) =>
      Object.entries(COMPRESSORS).map(async ([ending, compress]) => {
        const file = path.join(folder, name);
        await writeFile(`${file}.${ending}`, await compress(await readFile(file)));
      }),
    ),
  );
}

export async function makeInstallable(folder) {
  await writeManifest(folder);
  await Promise.all([writeServiceWorker(folder), compressScripts(path.join(folder, '_expo'))]);
}
