import ActionButton from '../../components/buttons/ActionButton.js';
import TopBarButton from '../../components/buttons/TopBarButton.js';
import NoticeBanner from '../../components/feedback/NoticeBanner.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import { useClaim } from '../../context/StoreContext.js';
import { canMarkReady } from '../../domain/readiness.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import MarkReadyNotice from '../shared/notices/MarkReadyNotice.js';
import ActivitySection from './ActivitySection.js';
import ClaimActions from './ClaimActions.js';
import EvidenceSection from './EvidenceSection.js';
import FollowUpSection from './FollowUpSection.js';
import HeaderCard from './HeaderCard.js';
import LineItemsSection from './LineItemsSection.js';

export default function ClaimDetailScreen({ navigation, route }) {
  const { claimId } = route.params;
  const claim = useClaim(claimId);

  return (
    <StackScreenFrame
      title="Claim"
      trailing={
        <TopBarButton title="Edit" onPress={() => navigation.navigate('EditClaim', { claimId })} />
      }
      footer={
        <ActionButton
          title="Preview Packet"
          icon="document-text-outline"
          onPress={() => navigation.navigate('Packet', { claimId })}
        />
      }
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
        <HeaderCard claim={claim} />
        <LineItemsSection
          claimId={claimId}
          lineItems={claim.lineItems}
          adjustments={claim.adjustments}
        />
        <EvidenceSection claimId={claimId} evidenceItems={claim.evidenceItems} />
        {/* Below the checklist, so that its rows do not move under a finger when this appears. */}
        {canMarkReady(claim) && <MarkReadyNotice claimId={claimId} />}
        <FollowUpSection
          claimId={claimId}
          nextAction={claim.nextAction}
          nextActionDate={claim.nextActionDate}
          notes={claim.notes}
        />
        <ActivitySection claimId={claimId} />
        <ClaimActions claimId={claimId} isArchived={claim.archived} />
      </ScrollBody>
    </StackScreenFrame>
  );
}
