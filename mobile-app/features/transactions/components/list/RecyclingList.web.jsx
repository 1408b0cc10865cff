import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState } from 'react';

/**
 * A FlashList that unmounts while its screen is hidden, and returns at the same row. A hidden DOM
 * node measures zero, which makes FlashList mount every item. Its `ref` has only `scrollToTop`.
 */
export function RecyclingList({ ref, ...listProps }) {
  const isFocused = useIsFocused();
  const listRef = useRef(null);
  const firstVisibleIndexRef = useRef(0);

  useImperativeHandle(ref, () => ({
    scrollToTop() {
      firstVisibleIndexRef.current = 0;
      listRef.current?.scrollToTop();
    },
  }));

  return (
    isFocused && (
      <MountedList listRef={listRef} firstVisibleIndexRef={firstVisibleIndexRef} {...listProps} />
    )
  );
}

function MountedList({ listRef, firstVisibleIndexRef, data, ...listProps }) {
  const [initialIndex] = useState(() => Math.min(firstVisibleIndexRef.current, data.length - 1));
  return (
    <FlashList
      ref={listRef}
      data={data}
      // Index 0 would scroll the list header out of view.
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      onScroll={() => {
        // react-native-web emits a trailing scroll event, which can follow the unmount.
        if (listRef.current) firstVisibleIndexRef.current = listRef.current.getFirstVisibleIndex();
      }}
      {...listProps}
    />
  );
}
