import TitledSection from '../../components/layout/TitledSection.js';
import ExpandableRows from '../../components/lists/ExpandableRows.js';
import ListRow from '../../components/lists/ListRow.js';
import memoizeShallow from '../../components/memoizeShallow.js';

/** With no claims it shows `emptyText`, or nothing if that is not given. */
function BoardSection({ title, claims, Row, emptyText }) {
  if (claims.length === 0 && !emptyText) return null;

  return (
    <TitledSection title={title} isFlush>
      {claims.length === 0 ? (
        <ListRow subtitle={emptyText} />
      ) : (
        <ExpandableRows
          name={title}
          items={claims}
          renderRow={(claim) => <Row key={claim.id} claim={claim} />}
        />
      )}
    </TitledSection>
  );
}

export default memoizeShallow(BoardSection);
