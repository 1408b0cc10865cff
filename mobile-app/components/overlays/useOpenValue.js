import { useEffect, useRef } from 'react';

/** Returns `value` while `isOpen`, then the last such value, so a closing sheet keeps its content. */
export function useOpenValue(value, isOpen) {
  const openValueRef = useRef(value);
  useEffect(() => {
    if (isOpen) openValueRef.current = value;
  });
  return isOpen ? value : openValueRef.current;
}
