import { createContext, useContext } from 'react';

/** Returns `[Context, useValue]`, where the hook throws outside `providerName`. */
export default function createRequiredContext(providerName) {
  const Context = createContext(undefined);

  function useValue() {
    const value = useContext(Context);
    if (value === undefined) throw new Error(`No ${providerName} encloses this component`);
    return value;
  }

  return [Context, useValue];
}
