import { Sheet } from './Sheet';
import { SearchInput } from './form/Input';
import { RowGroup } from './rows';
import { EmptyState, QueryView } from './states';

/**
 * A search box over the results of `query`. `renderRows(data)` returns an array of rows, and `empty` holds the
 * props of the `EmptyState` for when there are none.
 */
export function SearchSheet({ title, searchLabel, search, onSearch, query, renderRows, empty, onClose }) {
  function renderResults(data) {
    const rows = renderRows(data);
    return rows.length > 0 ? <RowGroup>{rows}</RowGroup> : <EmptyState icon="search-outline" {...empty} />;
  }
  return (
    <Sheet
      title={title}
      header={<SearchInput autoFocus label={searchLabel} value={search} onChangeText={onSearch} />}
      isTall
      onClose={onClose}
    >
      <QueryView query={query} isInline>
        {renderResults}
      </QueryView>
    </Sheet>
  );
}
