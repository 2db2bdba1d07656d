import { createContext, type Dispatch } from 'react';

/** A sheet adds 1 as it opens and -1 as it closes. Phones have no `aria-modal` to hide what is behind. */
export const CoverContext = createContext<Dispatch<number>>(() => {});
