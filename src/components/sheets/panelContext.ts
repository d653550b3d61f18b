import { createContext } from 'react';

export const IsInPanelContext = createContext(false);
