import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** Pages that the user swipes between. */
export interface PagerProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  /** Must give the pager its size. */
  style: StyleProp<ViewStyle>;
  /** One keyed `View` per page. */
  children: ReactElement[];
}
