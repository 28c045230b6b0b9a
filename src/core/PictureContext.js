import { createContext } from 'react';

/** Turns a picture's address into a source that `expo-image` can load with her session. */
export const PictureContext = createContext((uri) => ({ uri }));
