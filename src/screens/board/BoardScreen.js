import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import AppLogo from '../../components/display/AppLogo.js';
import AppText from '../../components/display/AppText.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import { useSettings, useStoreValue } from '../../context/StoreContext.js';
import { useToday } from '../../context/TodayContext.js';
import { buildBoard } from '../../domain/board.js';
import { hasAnyClaim } from '../../store/state.js';
import { colors, sizes } from '../../theme/index.js';
import { formatDate } from '../../utils/calendarDate.js';
import TabScreenFrame from '../shared/frames/TabScreenFrame.js';
import NoClaimsPanel from '../shared/notices/NoClaimsPanel.js';
import { BlockedClaimRow, FiledClaimRow, NextActionClaimRow } from './BoardRows.js';
import BoardSection from './BoardSection.js';
import BoardTotals from './BoardTotals.js';
import NoDeadlineCard from './NoDeadlineCard.js';
import TopClaimCard from './TopClaimCard.js';

function BoardContent() {
  const activeClaims = useStoreValue((state) => state.activeClaims);
  const settings = useSettings();
  const today = useToday();
  const board = useMemo(
    () => buildBoard(activeClaims, settings, today),
    [activeClaims, settings, today],
  );
  const hasOpenClaims = board.openClaimCount > 0;

  return (
    <ScrollBody contentStyle={styles.content}>
      {board.topClaim ? (
        <TopClaimCard claim={board.topClaim} deadline={board.topDeadline} />
      ) : (
        <NoDeadlineCard />
      )}
      <BoardTotals
        openValueMinor={board.openValueMinor}
        openLineCount={board.openLineCount}
        openClaimCount={board.openClaimCount}
        readyClaimCount={board.readyClaimCount}
      />
      <BoardSection
        title="Blocking proof"
        claims={board.blockedClaims}
        Row={BlockedClaimRow}
        emptyText={hasOpenClaims && 'No open claim is missing required proof.'}
      />
      <BoardSection
        title="Next carrier action"
        claims={board.nextActionClaims}
        Row={NextActionClaimRow}
        emptyText={hasOpenClaims && 'Nothing planned. Open a claim to add its next action.'}
      />
      <BoardSection
        title="Filed, waiting on carrier"
        claims={board.filedClaims}
        Row={FiledClaimRow}
      />
    </ScrollBody>
  );
}

export default function BoardScreen() {
  const hasClaims = useStoreValue(hasAnyClaim);
  const today = useToday();

  return (
    <TabScreenFrame
      title="Dockslip"
      leading={<AppLogo size={30} />}
      trailing={
        <AppText variant="barDetail" color={colors.topBarSecondaryText}>
          {formatDate(today, 'EEE, MMM d')}
        </AppText>
      }
      hasNewClaimButton={hasClaims}
    >
      {hasClaims ? <BoardContent /> : <NoClaimsPanel />}
    </TabScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.floatingClearance },
});
