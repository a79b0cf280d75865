import { createContext, useContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createStore, type Store } from '../domain/createStore';

export interface Toast {
  message: string;
  /** Defaults to `success`, which also plays the confirmation haptic. */
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<Store<Toast | null> | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [store] = useState(() => createStore<Toast | null>(null));
  return <ToastContext value={store}>{children}</ToastContext>;
}

export function useToastStore(): Store<Toast | null> {
  const store = useContext(ToastContext);
  if (!store) throw new Error('useToastStore requires a ToastProvider');
  return store;
}

/** Returns a function that shows a toast in place of the current one. */
export function useShowToast(): (toast: Toast) => void {
  return useToastStore().setValue;
}
