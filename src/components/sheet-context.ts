import { createContext } from 'react';

/** The titles of the enclosing sheet. Null outside a sheet. */
export const SheetContext = createContext<{ title: string; subtitle?: string } | null>(null);
