import ActionButton from '../../components/buttons/ActionButton.js';
import MessagePanel from '../../components/feedback/MessagePanel.js';
import { useActions } from '../../context/StoreContext.js';
import { hasListFilter } from '../../domain/claimList.js';
import { parseTextField } from '../../domain/forms/fields.js';

const NO_MATCH_HINT = 'Check the spelling, try part of the number, or choose another status.';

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
    <MessagePanel
      icon="search-outline"
      title="No matching claims"
      message={parseTextField(listOptions.query).error ?? NO_MATCH_HINT}
    >
      <ActionButton
        title="Clear Filters"
        variant="secondary"
        onPress={() => setListOptions({ query: '', filterKey: 'all' })}
      />
    </MessagePanel>
  );
}
