import BlockedClaimRow from './BlockedClaimRow.js';
import NextActionClaimRow from './NextActionClaimRow.js';
import WaitingClaimRow from './WaitingClaimRow.js';

/** How each section of buildBoard is shown, on the Board and in its full list. */
export const SECTION_VIEWS = {
  nextAction: {
    title: 'Next carrier action',
    Row: NextActionClaimRow,
    emptyText: 'Nothing planned. Open a claim to add its next action.',
  },
  blocked: {
    title: 'Blocking proof',
    Row: BlockedClaimRow,
    emptyText: 'No open claim is missing required proof.',
  },
  waiting: {
    title: 'With the carrier',
    Row: WaitingClaimRow,
    emptyText: 'No filed claim is waiting for an answer.',
    hasTotal: true,
  },
};
