import type { PagerProps } from 'mobile-app/src/services/device';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

export function BrowserPager({ pageIndex, onPageChange, style, children }: PagerProps) {
  const scrollerRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    scrollerRef.current?.scrollTo({ left: pageIndex * scrollerRef.current.clientWidth });
  }, [pageIndex]);

  useEffect(() => {
    const scroller = scrollerRef.current;
    function reportPage(): void {
      // A covered screen has no width.
      if (scroller?.clientWidth) {
        onPageChange(Math.round(scroller.scrollLeft / scroller.clientWidth));
      }
    }
    scroller?.addEventListener('scrollend', reportPage);
    return () => scroller?.removeEventListener('scrollend', reportPage);
  }, [onPageChange]);

  return (
    <View style={style}>
      <div
        ref={scrollerRef}
        style={{
          position: 'absolute',
          inset: 0,
          display: 'flex',
          overflowX: 'auto',
          scrollSnapType: 'x mandatory',
          scrollbarWidth: 'none',
        }}
      >
        {children.map((page) => (
          <div
            key={page.key}
            style={{ display: 'grid', flex: '0 0 100%', minWidth: 0, scrollSnapAlign: 'start' }}
          >
            {page}
          </div>
        ))}
      </div>
    </View>
  );
}
