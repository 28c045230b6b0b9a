import { createContext } from 'react';

/** The membership whose time zone and currency the screens below it are shown in. */
export const CompanyContext = createContext(undefined);
