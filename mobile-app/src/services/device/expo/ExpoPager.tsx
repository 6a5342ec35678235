import { useEffect, useRef, useState } from 'react';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';

import type { PagerProps } from '..';

export function ExpoPager({ pageIndex, onPageChange, style, children }: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const selectedIndexRef = useRef(pageIndex);
  const [initialPage] = useState(pageIndex);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (pageIndex === selectedIndexRef.current) {
      return;
    }
    selectedIndexRef.current = pageIndex;
    if (isMotionReduced) {
      pagerRef.current?.setPageWithoutAnimation(pageIndex);
    } else {
      pagerRef.current?.setPage(pageIndex);
    }
  }, [pageIndex, isMotionReduced]);

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialPage}
      onPageSelected={({ nativeEvent: { position } }) => {
        selectedIndexRef.current = position;
        onPageChange(position);
      }}
      style={style}
    >
      {children}
    </PagerView>
  );
}
