import { createContext } from 'react';

/** The store that tells where each picture is to be had. */
export const PictureContext = createContext(undefined);
