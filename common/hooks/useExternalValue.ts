import isEqual from 'lodash.isequal';
import { useRef, useSyncExternalStore } from 'react';

/** Like useSyncExternalStore, for a `computeValue` that returns a new object on each call. */
export function useExternalValue<Value>(
  subscribeToSource: (listener: () => void) => () => void,
  computeValue: () => Value,
): Value {
  const previous = useRef<{ value: Value }>(null);
  return useSyncExternalStore(subscribeToSource, () => {
    const value = computeValue();
    if (!previous.current || !isEqual(previous.current.value, value)) previous.current = { value };
    return previous.current.value;
  });
}
