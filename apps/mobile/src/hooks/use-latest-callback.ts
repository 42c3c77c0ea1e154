import { useCallback, useEffect, useRef } from 'react';

/** Returns a function with a stable identity that calls the `callback` of the latest render. */
export function useLatestCallback<Arguments extends unknown[]>(
  callback: (...parameters: Arguments) => void,
): (...parameters: Arguments) => void {
  const callbackRef = useRef(callback);
  useEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}
