import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '../services/pager';

export function Pager({ pageIndex, maxPageIndex, onPageChange, children }: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  // Disabling the pager during a swipe could stop it between two pages.
  const [isScrolling, setIsScrolling] = useState(false);
  useEffect(() => {
    pagerRef.current?.setPage(pageIndex);
  }, [pageIndex]);

  function selectPage(selectedIndex: number) {
    if (selectedIndex > maxPageIndex) pagerRef.current?.setPage(maxPageIndex);
    onPageChange(Math.min(selectedIndex, maxPageIndex));
  }

  return (
    <PagerView
      ref={pagerRef}
      testID="pager"
      style={styles.pager}
      keyboardDismissMode="on-drag"
      scrollEnabled={isScrolling || pageIndex < maxPageIndex}
      onPageScrollStateChanged={(event) =>
        setIsScrolling(event.nativeEvent.pageScrollState !== 'idle')
      }
      onPageSelected={(event) => selectPage(event.nativeEvent.position)}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
