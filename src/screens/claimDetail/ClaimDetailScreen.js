import { Fragment } from 'react';
import TopBarButton from '../../components/buttons/TopBarButton.js';
import NoticeBanner from '../../components/feedback/NoticeBanner.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import { useClaim } from '../../context/StoreContext.js';
import { canMarkReady } from '../../domain/readiness.js';
import { canFollowUp, isPreparing, isWaiting } from '../../domain/status.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import MarkReadyNotice from '../shared/notices/MarkReadyNotice.js';
import ActivitySection from './ActivitySection.js';
import ClaimActions from './ClaimActions.js';
import DetailFooter from './DetailFooter.js';
import DetailsSection from './DetailsSection.js';
import EvidenceSection from './EvidenceSection.js';
import HeaderCard from './HeaderCard.js';
import LineItemsSection from './LineItemsSection.js';
import NextActionSection from './NextActionSection.js';

function listSectionNames(claim) {
  if (isPreparing(claim)) {
    return ['lines', 'evidence', 'markReady', 'nextAction', 'details', 'activity'];
  }
  if (canFollowUp(claim)) return ['nextAction', 'activity', 'lines', 'evidence', 'details'];
  return ['lines', 'nextAction', 'activity', 'evidence', 'details'];
}

export default function ClaimDetailScreen({ navigation, route }) {
  const { claimId } = route.params;
  const claim = useClaim(claimId);
  // The sections that show no evidence get the claim without it, so a tick does not render them.
  const { evidenceItems, updatedAt, ...claimFields } = claim;

  const sections = {
    lines: (
      <LineItemsSection
        claimId={claimId}
        lineItems={claim.lineItems}
        adjustments={claim.adjustments}
      />
    ),
    evidence: <EvidenceSection claimId={claimId} evidenceItems={evidenceItems} />,
    // Below the checklist, so that its rows do not move under a finger when this appears.
    markReady: canMarkReady(claim) && <MarkReadyNotice claimId={claimId} />,
    nextAction: <NextActionSection claim={claimFields} />,
    details: <DetailsSection claim={claimFields} />,
    activity: <ActivitySection claimId={claimId} hasLogButton={!isWaiting(claim)} />,
  };

  return (
    <StackScreenFrame
      title="Claim"
      trailing={
        <TopBarButton title="Edit" onPress={() => navigation.navigate('EditClaim', { claimId })} />
      }
      footer={<DetailFooter claim={claim} />}
    >
      <ScrollBody>
        {claim.archived && (
          <NoticeBanner
            tone="info"
            icon="archive"
            title="This claim is archived."
            message="It is left off the Board and its totals."
          />
        )}
        <HeaderCard claim={claimFields} />
        {listSectionNames(claim).map((name) => (
          <Fragment key={name}>{sections[name]}</Fragment>
        ))}
        <ClaimActions claim={claimFields} />
      </ScrollBody>
    </StackScreenFrame>
  );
}
