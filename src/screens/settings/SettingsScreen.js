import appConfig from '../../../app.json';
import AppText from '../../components/display/AppText.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import TitledSection from '../../components/layout/TitledSection.js';
import ListRow from '../../components/lists/ListRow.js';
import RowGroup from '../../components/lists/RowGroup.js';
import { useSettings } from '../../context/StoreContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { truncateText } from '../../utils/text.js';
import TabScreenFrame from '../shared/frames/TabScreenFrame.js';
import DataSection from './DataSection.js';
import { PACKET_SETTING_NAMES, SETTING_FIELDS } from './settingFields.js';

const SETTING_NAMES_BY_GROUP = {
  'Deadlines and currency': ['defaultWindowDays', 'riskThresholdDays', 'currency'],
  Packet: PACKET_SETTING_NAMES,
  'New claims': ['defaultReceiver', 'defaultLocation'],
};

// A longer value is shown below its label instead of beside it.
const MAX_INLINE_VALUE_LENGTH = 18;
const MAX_PREVIEW_LENGTH = 100;

function SettingRow({ name, value, onPress }) {
  const { label, unit } = SETTING_FIELDS[name];
  const { formatCount } = useNumberFormat();
  const valueText = unit
    ? formatCount(value, unit)
    : truncateText(value, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ') || 'Not set';
  const isInline = valueText.length <= MAX_INLINE_VALUE_LENGTH;
  const valueElement = (
    <AppText variant="caption" numberOfLines={1}>
      {valueText}
    </AppText>
  );

  return (
    <ListRow
      title={label}
      label={`${label}, ${valueText}`}
      value={isInline && valueElement}
      hasChevron
      onPress={onPress}
    >
      {!isInline && valueElement}
    </ListRow>
  );
}

export default function SettingsScreen({ navigation }) {
  const settings = useSettings();

  function openEditor(name) {
    const routeName = PACKET_SETTING_NAMES.includes(name) ? 'PacketSettings' : 'SettingEditor';
    navigation.navigate(routeName, { name });
  }

  return (
    <TabScreenFrame title="Settings">
      <ScrollBody>
        {Object.entries(SETTING_NAMES_BY_GROUP).map(([title, names]) => (
          <TitledSection key={title} title={title} isFlush>
            <RowGroup>
              {names.map((name) => (
                <SettingRow
                  key={name}
                  name={name}
                  value={settings[name]}
                  onPress={() => openEditor(name)}
                />
              ))}
            </RowGroup>
          </TitledSection>
        ))}
        <DataSection />
        <AppText variant="caption" isCentered>
          Dockslip {appConfig.expo.version} · Never uploads your records.
        </AppText>
      </ScrollBody>
    </TabScreenFrame>
  );
}
