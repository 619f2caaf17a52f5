import { Formatter } from '@aplomb/core';
import { createContext, useContext } from 'react';

export const FormatterContext = createContext(new Formatter('en'));

/** Also the way to know the user's language and units. */
export function useFormatter(): Formatter {
  return useContext(FormatterContext);
}
