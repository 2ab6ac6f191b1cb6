import { useState } from 'react';
import ActionButton from '../../components/buttons/ActionButton.js';
import AppText from '../../components/display/AppText.js';
import ProgressBar from '../../components/display/ProgressBar.js';
import ToneChip from '../../components/display/ToneChip.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import SectionCard from '../../components/layout/SectionCard.js';
import TitledSection from '../../components/layout/TitledSection.js';
import WrapRow from '../../components/layout/WrapRow.js';
import RowGroup from '../../components/lists/RowGroup.js';
import memoizeShallow from '../../components/memoizeShallow.js';
import { useClaim } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import { MAX_EVIDENCE_ITEM_COUNT } from '../../domain/limits.js';
import { canMarkReady, countRequiredEvidence, isReady } from '../../domain/readiness.js';
import { RULE_MESSAGES } from '../../domain/ruleError.js';
import { spacing } from '../../theme/index.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import MarkReadyNotice from '../shared/notices/MarkReadyNotice.js';
import EvidenceRow from './EvidenceRow.js';
import EvidenceSheet from './EvidenceSheet.js';

function ReadinessCard({ claim }) {
  const { satisfiedCount, requiredCount } = countRequiredEvidence(claim);
  const isClaimReady = isReady(claim);
  return (
    <SectionCard>
      <WrapRow isSpread rowGap={spacing.xs}>
        <AppText variant="strong">
          {satisfiedCount} of {requiredCount} required items
        </AppText>
        <ToneChip
          text={isClaimReady ? 'Complete' : 'Not ready'}
          tone={isClaimReady ? 'success' : 'warning'}
        />
      </WrapRow>
      <ProgressBar label="Required evidence" value={satisfiedCount} total={requiredCount} />
      {claim.lineItems.length === 0 && (
        <AppText variant="caption">The claim also needs at least one line item.</AppText>
      )}
    </SectionCard>
  );
}

const EvidenceGroup = memoizeShallow(function EvidenceGroup({ title, items }) {
  return (
    <TitledSection title={title} isFlush>
      <RowGroup>
        {items.map((item) => (
          <EvidenceRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </TitledSection>
  );
});

export default function EvidenceScreen({ route }) {
  const claim = useClaim(route.params.claimId);
  const [isAdding, setIsAdding] = useState(false);
  const { reportFailure } = useToast();
  const { evidenceItems } = claim;

  function openNewItem() {
    if (evidenceItems.length < MAX_EVIDENCE_ITEM_COUNT) setIsAdding(true);
    else reportFailure(RULE_MESSAGES.evidenceItemLimit);
  }

  return (
    <StackScreenFrame
      title="Evidence"
      footer={
        <ActionButton
          title="Add Evidence Item"
          icon="add"
          variant="secondary"
          onPress={openNewItem}
        />
      }
    >
      <ScrollBody>
        <ReadinessCard claim={claim} />
        <EvidenceGroup title="Required" items={evidenceItems.filter((item) => item.required)} />
        {canMarkReady(claim) && <MarkReadyNotice claimId={claim.id} />}
        <EvidenceGroup title="Optional" items={evidenceItems.filter((item) => !item.required)} />
        {isAdding && <EvidenceSheet claimId={claim.id} onClose={() => setIsAdding(false)} />}
      </ScrollBody>
    </StackScreenFrame>
  );
}
