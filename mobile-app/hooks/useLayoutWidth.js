import { useCallback, useLayoutEffect, useRef, useState } from 'react';

/**
 * Measures a view before its first paint, and again when it resizes.
 * @returns `[width, layoutProps]`. Spread `layoutProps` on the view; `width` is 0 until measured.
 */
export function useLayoutWidth() {
  const ref = useRef(null);
  const [width, setWidth] = useState(0);

  useLayoutEffect(() => {
    setWidth(Math.round(ref.current?.getBoundingClientRect?.().width ?? 0));
  }, []);

  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A view on a hidden screen reports a width of 0.
    if (layout.width > 0) setWidth(Math.round(layout.width));
  }, []);

  return [width, { ref, onLayout }];
}
