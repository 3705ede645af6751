import type { ReactElement, Ref } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

/** What FundedDealContent hands to the PagedList of each section. */
export interface SectionListProps {
  listRef: Ref<FlatList>;
  scrollProps: Pick<FlatListProps<unknown>, 'onScroll' | 'onScrollToIndexFailed'>;
  /** The overview and the segments. */
  header: ReactElement;
}
