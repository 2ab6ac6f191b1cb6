import { useNavigation } from '@react-navigation/native';
import NoticeBanner from '../../components/feedback/NoticeBanner.js';
import { useSettings } from '../../context/StoreContext.js';
import { findMissingSenderSetting } from '../../domain/settings.js';

const TITLE_BY_SETTING = {
  companyName: 'This doesn’t name your company yet.',
  packetHeader: 'This doesn’t give your address or phone yet.',
};

export default function SenderNotice() {
  const navigation = useNavigation();
  const name = findMissingSenderSetting(useSettings());
  if (!name) return null;

  return (
    <NoticeBanner
      tone="info"
      title={TITLE_BY_SETTING[name]}
      actionTitle="Add Company Details"
      onAction={() => navigation.navigate('PacketSettings', { name })}
    />
  );
}
