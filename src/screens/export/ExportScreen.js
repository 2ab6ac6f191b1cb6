import { useMemo, useState } from 'react';
import ActionButton from '../../components/buttons/ActionButton.js';
import IconTile from '../../components/display/IconTile.js';
import NoticeBanner from '../../components/feedback/NoticeBanner.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import SectionCard from '../../components/layout/SectionCard.js';
import TitledSection from '../../components/layout/TitledSection.js';
import ListRow from '../../components/lists/ListRow.js';
import RadioRow from '../../components/lists/RadioRow.js';
import RowGroup from '../../components/lists/RowGroup.js';
import { useAllClaims, useStoreValue } from '../../context/StoreContext.js';
import { useToday } from '../../context/TodayContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { FILTER_LABELS, hasListFilter, hasQuery } from '../../domain/claimList.js';
import { CSV_FORMATS, getExportFileName } from '../../domain/export.js';
import { joinText, truncateText } from '../../utils/text.js';
import useListedClaims from '../shared/claims/useListedClaims.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import HistoryNotice from '../shared/notices/HistoryNotice.js';
import useCsvExport from './useCsvExport.js';

const MAX_SHOWN_QUERY_LENGTH = 40;

const FORMAT_OPTIONS = {
  claims: { title: 'Claims', subtitle: 'One row for each claim' },
  lineItems: { title: 'Line items', subtitle: 'One row for each line, with its PRO and BOL' },
};

function describeFilter(listOptions) {
  if (!hasListFilter(listOptions)) return 'listed, none archived';
  const query =
    hasQuery(listOptions) && truncateText(listOptions.query.trim(), MAX_SHOWN_QUERY_LENGTH);
  const filterLabel = listOptions.filterKey !== 'all' && FILTER_LABELS[listOptions.filterKey];
  return `matching ${joinText([query && `“${query}”`, filterLabel], ' and ')}`;
}

function getEmptyHint(totalCount, chosenCount) {
  if (totalCount === 0) return 'Add a claim first.';
  if (chosenCount === 0) return 'No claim matches the Claims tab’s search and filter.';
  return 'These claims have no line items.';
}

function OptionGroup({ title, options, value, onChange }) {
  return (
    <TitledSection title={title} isFlush>
      <RowGroup role="radiogroup" aria-label={title}>
        {Object.entries(options).map(([key, rowProps]) => (
          <RadioRow
            key={key}
            {...rowProps}
            accessibilityHint={rowProps.subtitle}
            isSelected={key === value}
            onPress={() => onChange(key)}
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}

export default function ExportScreen({ route }) {
  const [scope, setScope] = useState(route.params?.scope ?? 'all');
  const [formatKey, setFormatKey] = useState('claims');
  const { currency, formatCount, formatQuantity } = useNumberFormat();
  const today = useToday();
  const isHistoryLoaded = useStoreValue((state) => state.historyStatus === 'loaded');
  const listOptions = useStoreValue((state) => state.listOptions);
  const { sortedClaims, listedClaims, totals } = useListedClaims(useAllClaims(), listOptions);
  const { exportCsv, isExporting } = useCsvExport();

  const format = CSV_FORMATS[formatKey];
  const claims = scope === 'all' ? sortedClaims : listedClaims;
  const claimsWithRows = useMemo(() => claims.filter(format.countRows), [claims, format]);
  const rowCount = claimsWithRows.reduce((sum, claim) => sum + format.countRows(claim), 0);

  const describeCount = ({ length }) => (isHistoryLoaded ? formatCount(length, 'claim') : 'Claims');
  const scopeOptions = {
    all: {
      title: 'All claims',
      subtitle: `${describeCount(sortedClaims)}, archived ones included`,
    },
    filtered: {
      title: 'Filtered claims',
      subtitle: joinText(
        [
          `${describeCount(listedClaims)} ${describeFilter(listOptions)}`,
          totals.archivedCount > 0 && `${formatQuantity(totals.archivedCount)} archived`,
        ],
        ', ',
      ),
    },
  };

  return (
    <StackScreenFrame
      title="Export"
      footer={
        <ActionButton
          title={isExporting ? 'Exporting…' : 'Export CSV'}
          icon="share-outline"
          disabled={!isHistoryLoaded || rowCount === 0}
          isBusy={isExporting}
          onPress={() => exportCsv(format, claimsWithRows)}
        />
      }
    >
      <ScrollBody>
        <HistoryNotice consequence="Export waits until every claim has been read." />
        {isHistoryLoaded && rowCount === 0 && (
          <NoticeBanner
            tone="info"
            title="Nothing to export"
            message={getEmptyHint(sortedClaims.length, claims.length)}
          />
        )}
        <OptionGroup
          title="Which claims"
          options={scopeOptions}
          value={scope}
          onChange={setScope}
        />
        <OptionGroup
          title="Which rows"
          options={FORMAT_OPTIONS}
          value={formatKey}
          onChange={setFormatKey}
        />
        {isHistoryLoaded && rowCount > 0 && (
          <SectionCard isFlush>
            <ListRow
              leading={<IconTile name="grid-outline" tone="success" size={40} />}
              title={getExportFileName(format, today)}
              subtitle={`${formatCount(rowCount, 'row')} · amounts in ${currency}`}
            />
          </SectionCard>
        )}
      </ScrollBody>
    </StackScreenFrame>
  );
}
