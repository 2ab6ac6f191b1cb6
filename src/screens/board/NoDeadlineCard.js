import IconTile from '../../components/IconTile.js';
import ListRow from '../../components/ListRow.js';
import SectionCard from '../../components/SectionCard.js';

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
