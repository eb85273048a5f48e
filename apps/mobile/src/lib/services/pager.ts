import type { ComponentType, ReactElement } from 'react';

export interface PagerProps {
  pageIndex: number;
  /** No gesture or accessibility action moves beyond this page. */
  maxPageIndex: number;
  onPageChange: (pageIndex: number) => void;
  children: ReactElement[];
}

export type PagerComponent = ComponentType<PagerProps>;
