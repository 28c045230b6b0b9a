import path from 'node:path';
import { generateSW } from 'workbox-build';

/** The worker answers only for the build's own files, so the API and the hosted pages pass it by. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,png,ico,woff2}', 'manifest.json'],
    // By default it would leave out the fonts, whose path has `node_modules` in it.
    globIgnores: [],
    swDest: path.join(folder, 'sw.js'),
    maximumFileSizeToCacheInBytes: 5_000_000,
    // These have a hash in their names.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    // A sign-in comes back to `/` with a query.
    ignoreURLParametersMatching: [/.*/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
