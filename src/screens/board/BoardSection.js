import ExpandableRows from '../../components/ExpandableRows.js';
import ListRow from '../../components/ListRow.js';
import memoizeShallow from '../../components/memoizeShallow.js';
import TitledSection from '../../components/TitledSection.js';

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
