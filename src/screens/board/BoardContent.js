import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import ScrollBody from '../../components/layout/ScrollBody.js';
import { useSettings } from '../../context/StoreContext.js';
import { useToday } from '../../context/TodayContext.js';
import { buildBoard } from '../../domain/board.js';
import { sizes } from '../../theme/index.js';
import BackupReminder from '../backup/BackupReminder.js';
import BoardSection from './BoardSection.js';
import BoardTotals from './BoardTotals.js';
import NoDeadlineCard from './NoDeadlineCard.js';
import ReadinessRow from './ReadinessRow.js';
import TopClaimCard from './TopClaimCard.js';

function BoardContent({ activeClaims }) {
  const settings = useSettings();
  const today = useToday();
  const board = useMemo(
    () => buildBoard(activeClaims, settings, today),
    [activeClaims, settings, today],
  );
  const { nextAction, blocked, waiting } = board.sections;

  return (
    <ScrollBody contentStyle={styles.content}>
      {board.topClaim ? (
        <TopClaimCard
          claim={board.topClaim}
          deadline={board.topDeadline}
          otherOverdueCount={board.otherOverdueCount}
          otherAtRiskCount={board.otherAtRiskCount}
        />
      ) : (
        <NoDeadlineCard />
      )}
      <BoardTotals openValueMinor={board.openValueMinor} openLineCount={board.openLineCount} />
      {activeClaims.length > 0 && <BoardSection sectionKey="nextAction" section={nextAction} />}
      <BackupReminder />
      {board.openClaimCount > 0 && (
        <BoardSection sectionKey="blocked" section={blocked}>
          <ReadinessRow
            openClaimCount={board.openClaimCount}
            readyClaimCount={board.readyClaimCount}
          />
        </BoardSection>
      )}
      {waiting.claimCount > 0 && <BoardSection sectionKey="waiting" section={waiting} />}
    </ScrollBody>
  );
}

export default memo(BoardContent);

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.floatingClearance },
});
