import { createContext, useContext } from 'react';

export const AppLockContext = createContext(false);

/** True while the app lock hides the content. Whatever draws in its own window must hide too. */
export function useIsContentHidden(): boolean {
  return useContext(AppLockContext);
}
