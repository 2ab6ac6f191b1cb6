import { useMemo, useState } from 'react';
import TopBarButton from '../../components/buttons/TopBarButton.js';
import { useDependencies } from '../../context/DependenciesContext.js';
import { useAllClaims, useSettings, useStoreValue } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useToday } from '../../context/TodayContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { DEFAULT_PERIOD_KEY, getPeriod } from '../../domain/periods.js';
import { buildSummary } from '../../domain/summary.js';
import { buildSummaryText } from '../../domain/summaryText.js';
import useGuardedAction from '../shared/forms/useGuardedAction.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import SummaryPlaceholder from './SummaryPlaceholder.js';
import SummaryReport from './SummaryReport.js';

export default function SummaryScreen() {
  const { copyText } = useDependencies();
  const { reportSuccess, reportFailure } = useToast();
  const claims = useAllClaims();
  const historyStatus = useStoreValue((state) => state.historyStatus);
  const settings = useSettings();
  const today = useToday();
  const numberFormat = useNumberFormat();
  const [periodKey, setPeriodKey] = useState(DEFAULT_PERIOD_KEY);
  const { runAction } = useGuardedAction((error) =>
    reportFailure('Couldn’t copy the summary. Try again.', error),
  );

  const hasSummary = historyStatus === 'loaded' && claims.length > 0;
  const period = useMemo(() => getPeriod(periodKey, today), [periodKey, today]);
  const summary = useMemo(
    () => (hasSummary ? buildSummary(claims, period, today) : null),
    [hasSummary, claims, period, today],
  );

  async function copySummary() {
    await copyText(buildSummaryText(summary, { period, settings, today, numberFormat }));
    reportSuccess('Summary copied');
  }

  return (
    <StackScreenFrame
      title="Summary"
      trailing={summary && <TopBarButton title="Copy" onPress={() => runAction(copySummary)} />}
    >
      {summary ? (
        <SummaryReport
          summary={summary}
          period={period}
          periodKey={periodKey}
          onPeriodChange={setPeriodKey}
        />
      ) : (
        <SummaryPlaceholder historyStatus={historyStatus} />
      )}
    </StackScreenFrame>
  );
}
