import { createRequire } from 'node:module';

export const manifest = createRequire(import.meta.url)('../package.json');
