import IconTile from '../../components/display/IconTile.js';
import SectionCard from '../../components/layout/SectionCard.js';
import ListRow from '../../components/lists/ListRow.js';

export default function NoDeadlineCard() {
  return (
    <SectionCard isFlush>
      <ListRow
        leading={<IconTile name="checkmark-done" tone="success" />}
        title="No deadline pending"
        subtitle="Every claim is filed, closed or archived."
      />
    </SectionCard>
  );
}
