// The Latin letters alone, which are a seventh of the download. Other scripts use the browser's font.
export { default as Roboto_400Regular } from '@fontsource/roboto/files/roboto-latin-400-normal.woff2';
export { default as Roboto_700Bold } from '@fontsource/roboto/files/roboto-latin-700-normal.woff2';
