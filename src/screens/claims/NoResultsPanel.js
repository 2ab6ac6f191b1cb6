import ActionButton from '../../components/buttons/ActionButton.js';
import MessagePanel from '../../components/feedback/MessagePanel.js';
import { useActions } from '../../context/StoreContext.js';
import { FILTER_LABELS, hasListFilter, hasQuery, isQueryTooLong } from '../../domain/claimList.js';
import { MAX_SINGLE_LINE_LENGTH } from '../../domain/limits.js';
import { isLabelOnly } from '../../domain/searchQuery.js';

function getSearchHint(query, filterKey) {
  if (isQueryTooLong(query)) return `Search with ${MAX_SINGLE_LINE_LENGTH} characters or fewer.`;
  if (filterKey === 'all') return 'Check the spelling, or try part of the number or name.';
  return `Only ${FILTER_LABELS[filterKey]} claims were searched. Check the spelling, or choose another status.`;
}

function describeNoResults(listOptions) {
  const { query, filterKey } = listOptions;
  if (!hasQuery(listOptions)) {
    return {
      icon: 'filter-outline',
      title: `No ${FILTER_LABELS[filterKey].toLowerCase()} claims`,
      message: 'Choose another status, or clear the filter.',
    };
  }
  if (!isQueryTooLong(query) && isLabelOnly(query)) {
    return {
      icon: 'search-outline',
      title: 'Now type the number',
      message: 'Part of it is enough.',
    };
  }
  return {
    icon: 'search-outline',
    title: 'No matching claims',
    message: getSearchHint(query, filterKey),
  };
}

export default function NoResultsPanel({ listOptions }) {
  const { setListOptions } = useActions();

  if (!hasListFilter(listOptions)) {
    return (
      <MessagePanel
        icon="archive-outline"
        title="Every claim is archived"
        message="Archived claims are listed under their own filter, and turn up in search."
      >
        <ActionButton
          title="Show Archived"
          variant="secondary"
          onPress={() => setListOptions({ filterKey: 'archived' })}
        />
      </MessagePanel>
    );
  }
  return (
    <MessagePanel {...describeNoResults(listOptions)}>
      <ActionButton
        title="Clear Filters"
        variant="secondary"
        onPress={() => setListOptions({ query: '', filterKey: 'all' })}
      />
    </MessagePanel>
  );
}
