import { type RefObject, useLayoutEffect, useRef } from 'react';

/** Lets a long-lived callback, such as a gesture's, read the current value. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
