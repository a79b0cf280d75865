/** An observable value, in the shape that React's `useSyncExternalStore` reads. */
export interface ReadonlyStore<Value> {
  getValue: () => Value;
  /** Returns a function that removes the listener. */
  subscribe: (listener: () => void) => () => void;
}

export interface Store<Value> extends ReadonlyStore<Value> {
  setValue: (value: Value) => void;
}

export function createStore<Value>(initialValue: Value): Store<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => currentValue,
    setValue: (value) => {
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
