// The Latin letters alone, which are a seventh of the download. Other scripts use the browser's font.
import Roboto_400Regular from '@fontsource/roboto/files/roboto-latin-400-normal.woff2';
import Roboto_700Bold from '@fontsource/roboto/files/roboto-latin-700-normal.woff2';
import { loadAsync } from 'expo-font';

export const FONT_FILES = { Roboto_400Regular, Roboto_700Bold };

// Starts the download early. `useFonts` waits for it, and deals with a failure.
loadAsync(FONT_FILES).catch(() => {});
