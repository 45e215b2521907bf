import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Panel } from '@mantel/common/components/Panel';
import { COLUMN_GAP, PANEL_PADDING } from '@mantel/common/constants/boardMetrics';
import { createScaledStyles } from '@mantel/common/hooks/useScale';
import { PAGE_HEIGHT, PagedView } from './PagedView';

const COLUMNS_PER_PAGE = 2;
const COLUMN_PADDING = 12;

/** The height that the content of one column may have. */
export const COLUMN_HEIGHT = PAGE_HEIGHT - 2 * COLUMN_PADDING;

interface PagedColumnsProps<Column> {
  columns: Column[];
  renderColumn(column: Column): ReactNode;
}

export function PagedColumns<Column>({ columns, renderColumn }: PagedColumnsProps<Column>) {
  const styles = useStyles();
  return (
    <PagedView
      items={columns}
      pageSize={COLUMNS_PER_PAGE}
      renderPage={(pageColumns) => (
        <View style={styles.page}>
          {pageColumns.map((column, index) => (
            <Panel key={index} style={styles.column}>
              {renderColumn(column)}
            </Panel>
          ))}
        </View>
      )}
    />
  );
}

const useStyles = createScaledStyles({
  page: { flex: 1, flexDirection: 'row', gap: COLUMN_GAP },
  column: { flex: 1, paddingHorizontal: PANEL_PADDING, paddingVertical: COLUMN_PADDING },
});
