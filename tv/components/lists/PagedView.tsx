import { useState, type ReactNode } from 'react';
import { createScaledStyles } from '@mantel/common/hooks/useScale';
import { FocusRegion } from '../controls/FocusRegion';
import { TAB_HEIGHT, TabRow } from '../controls/TabRow';
import { SCREEN_BODY_HEIGHT } from '../TvScreen';

const MAX_TAB_COUNT = 15;
const TAB_MARGIN = 24;

/** The height of a page when the view fills a `TvScreen`. */
export const PAGE_HEIGHT = SCREEN_BODY_HEIGHT - TAB_HEIGHT - TAB_MARGIN;

interface PagedViewProps<Item> {
  items: Item[];
  pageSize: number;
  hasPreferredFocus?: boolean;
  renderPage(pageItems: Item[]): ReactNode;
}

/** Returns the page numbers around `pageIndex`. */
function listPageTabs(pageIndex: number, pageCount: number): string[] {
  const tabCount = Math.min(pageCount, MAX_TAB_COUNT);
  const firstIndex = Math.max(
    0,
    Math.min(pageIndex - Math.floor(tabCount / 2), pageCount - tabCount),
  );
  return Array.from({ length: tabCount }, (_, index) => String(firstIndex + index + 1));
}

/** Shows one page of `items` over a row of page numbers, which Left and Right move through. */
export function PagedView<Item>({
  items,
  pageSize,
  hasPreferredFocus = true,
  renderPage,
}: PagedViewProps<Item>) {
  const styles = useStyles();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const pageCount = Math.max(1, Math.ceil(items.length / pageSize));
  const pageIndex = Math.min(requestedIndex, pageCount - 1);

  return (
    <>
      <FocusRegion style={styles.page}>
        {renderPage(items.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize))}
      </FocusRegion>
      {(pageCount > 1 || hasPreferredFocus) && (
        <TabRow
          tabs={listPageTabs(pageIndex, pageCount)}
          selectedTab={String(pageIndex + 1)}
          labelPrefix="Page"
          isPreferred={hasPreferredFocus}
          onSelect={(tab) => setRequestedIndex(Number(tab) - 1)}
        />
      )}
    </>
  );
}

const useStyles = createScaledStyles({
  page: { flex: 1, marginBottom: TAB_MARGIN },
});
