import { useMemo, useState } from 'react';
import ActionButton from '../../components/buttons/ActionButton.js';
import NoticeBanner from '../../components/feedback/NoticeBanner.js';
import SegmentedControl from '../../components/fields/SegmentedControl.js';
import ColumnRow from '../../components/layout/ColumnRow.js';
import { useClaim, useSettings } from '../../context/StoreContext.js';
import { useToday } from '../../context/TodayContext.js';
import { hasFollowUpText } from '../../domain/packet.js';
import { listBlockers } from '../../domain/readiness.js';
import { isPreparing } from '../../domain/status.js';
import { spacing } from '../../theme/index.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import MarkFiledBanner from './MarkFiledBanner.js';
import { PACKET_DOCUMENTS } from './packetDocuments.js';
import PacketPreview from './PacketPreview.js';
import SenderNotice from './SenderNotice.js';
import usePacketDelivery from './usePacketDelivery.js';

const DOCUMENT_TITLES = {
  packet: PACKET_DOCUMENTS.packet.title,
  followUp: PACKET_DOCUMENTS.followUp.title,
};

export default function PacketScreen({ navigation, route }) {
  const { claimId } = route.params;
  const claim = useClaim(claimId);
  const settings = useSettings();
  const today = useToday();
  const [documentKey, setDocumentKey] = useState('packet');
  const documentType = PACKET_DOCUMENTS[documentKey];
  const sections = useMemo(
    () => documentType.buildSections(claim, settings, today),
    [documentType, claim, settings, today],
  );
  const { copyDocument, shareDocument, deliveryMethod } = usePacketDelivery(
    claim,
    documentType,
    sections,
  );
  const blockers = documentKey === 'packet' ? listBlockers(claim) : [];

  const banner = deliveryMethod && isPreparing(claim) && (
    <MarkFiledBanner
      deliveryMethod={deliveryMethod}
      onPress={() => navigation.replace('StatusForm', { claimId, status: 'filed' })}
    />
  );
  const footer = (
    <ColumnRow minColumnWidth={132} rowGap={spacing.sm}>
      <ActionButton
        title="Share Text"
        icon="share-outline"
        variant="secondary"
        onPress={shareDocument}
      />
      <ActionButton title="Copy" icon="copy-outline" onPress={copyDocument} />
    </ColumnRow>
  );

  return (
    <StackScreenFrame title={documentType.title} banner={banner} footer={footer}>
      <PacketPreview sections={sections}>
        {hasFollowUpText(claim) && (
          <SegmentedControl
            label="Text to send"
            options={DOCUMENT_TITLES}
            value={documentKey}
            onChange={setDocumentKey}
          />
        )}
        {blockers.length > 0 && (
          <NoticeBanner
            title="Not ready yet. You can still copy it."
            message={`Missing: ${blockers.join(', ')}`}
          />
        )}
        <SenderNotice />
      </PacketPreview>
    </StackScreenFrame>
  );
}
