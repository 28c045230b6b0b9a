import { createContext } from 'react';

/** `{jobActions, outboxActions}`, which stay the same for as long as a company is open. */
export const ActionsContext = createContext();
