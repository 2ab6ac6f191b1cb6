import { memo } from 'react';
import Icon from '../../components/display/Icon.js';
import ListRow from '../../components/lists/ListRow.js';
import { useToday } from '../../context/TodayContext.js';
import { formatDateTime } from '../../utils/calendarDate.js';

const ICON_BY_KIND = {
  status: 'swap-horizontal',
  edit: 'create-outline',
  packetCopied: 'copy-outline',
  exported: 'share-outline',
};

function ActivityRow({ kind, detail, at }) {
  return (
    <ListRow
      leading={<Icon name={ICON_BY_KIND[kind]} />}
      title={detail}
      subtitle={formatDateTime(at, useToday())}
    />
  );
}

export default memo(ActivityRow);
