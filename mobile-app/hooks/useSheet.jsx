import { useCallback, useState } from 'react';

/**
 * Controls a sheet that opens when it mounts. Each `open(props)` mounts a new instance, so its form
 * starts from its default values. With `initialProps`, the first instance mounts at once.
 */
export function useSheet(SheetComponent, initialProps) {
  const [{ key, props }, setInstance] = useState({ key: 0, props: initialProps });
  const open = useCallback(
    (nextProps = {}) => setInstance((instance) => ({ key: instance.key + 1, props: nextProps })),
    [],
  );
  return {
    open,
    /** `currentProps` follow the caller's renders, whereas the props of `open` are a snapshot. */
    render: (currentProps) => props && <SheetComponent key={key} {...props} {...currentProps} />,
  };
}
