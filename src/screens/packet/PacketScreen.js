import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import AppText from '../../components/display/AppText.js';
import NoticeBanner from '../../components/feedback/NoticeBanner.js';
import ColumnRow from '../../components/layout/ColumnRow.js';
import CardList from '../../components/lists/CardList.js';
import { useClaim, useSettings } from '../../context/StoreContext.js';
import { useToday } from '../../context/TodayContext.js';
import { buildPacketText } from '../../domain/packet.js';
import { listBlockers } from '../../domain/readiness.js';
import { spacing } from '../../theme/index.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import usePacketDelivery from './usePacketDelivery.js';

function renderParagraph(paragraph, index) {
  return (
    <AppText variant="detail" selectable style={[styles.paragraph, index > 0 && styles.following]}>
      {paragraph}
    </AppText>
  );
}

export default function PacketScreen({ navigation, route }) {
  const claim = useClaim(route.params.claimId);
  const settings = useSettings();
  const today = useToday();
  const packetText = useMemo(
    () => buildPacketText(claim, settings, today),
    [claim, settings, today],
  );
  const { copyPacket, sharePacket, isSharing } = usePacketDelivery(claim, packetText);
  const blockers = listBlockers(claim);

  const notices = (
    <>
      {blockers.length > 0 && (
        <NoticeBanner
          style={styles.notice}
          title="Not ready yet. You can still copy it."
          message={`Missing: ${blockers.join(', ')}`}
        />
      )}
      {!settings.companyName && !settings.packetHeader && (
        <NoticeBanner
          style={styles.notice}
          tone="info"
          title="This packet doesn’t say who it is from."
          actionTitle="Add Company Name"
          onAction={() => navigation.navigate('SettingEditor', { name: 'companyName' })}
        />
      )}
    </>
  );

  return (
    <StackScreenFrame
      title="Packet"
      footer={
        <ColumnRow minColumnWidth={132} rowGap={spacing.sm}>
          <ActionButton
            title="Share Text"
            icon="share-outline"
            variant="secondary"
            isBusy={isSharing}
            onPress={sharePacket}
          />
          <ActionButton title="Copy" icon="copy-outline" onPress={copyPacket} />
        </ColumnRow>
      }
    >
      {/* By paragraph: a 200-line packet is slow to lay out, and too tall for one text view. */}
      <CardList items={packetText.split(/\n{2,}/)} renderRow={renderParagraph} header={notices} />
    </StackScreenFrame>
  );
}

const styles = StyleSheet.create({
  paragraph: { padding: spacing.lg },
  following: { paddingTop: 0 },
  notice: { marginBottom: spacing.md },
});
