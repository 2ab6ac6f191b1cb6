import { useWatch } from 'react-hook-form';
import ActionButton from '../../components/buttons/ActionButton.js';
import ChoiceChips from '../../components/fields/ChoiceChips.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import SectionCard from '../../components/layout/SectionCard.js';
import { useActions } from '../../context/StoreContext.js';
import { DEFAULT_SETTINGS } from '../../domain/settings.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import SettingField from './SettingField.js';
import { PACKET_SETTING_NAMES } from './settingFields.js';
import useSettingsEditor from './useSettingsEditor.js';

function DisclaimerReset({ form }) {
  const disclaimer = useWatch({ control: form.control, name: 'disclaimer' });
  if (disclaimer === DEFAULT_SETTINGS.disclaimer) return null;

  const resetDisclaimer = () =>
    form.setValue('disclaimer', DEFAULT_SETTINGS.disclaimer, { shouldDirty: true });
  return <ChoiceChips icon="refresh" choices={[{ text: 'Reset' }]} onChoose={resetDisclaimer} />;
}

/** The `name` route parameter is the setting that gets the focus. */
export default function PacketSettingsScreen({ route }) {
  const { updateSettings } = useActions();
  const { form, isSaving, submitForm, closeEditor } = useSettingsEditor(
    PACKET_SETTING_NAMES,
    route.params.name,
  );

  async function saveSettings(fields) {
    await updateSettings(fields);
    closeEditor();
  }

  return (
    <StackScreenFrame
      title="Packet Settings"
      isEditor
      footer={
        <ActionButton title="Save" isBusy={isSaving} onPress={() => submitForm(saveSettings)} />
      }
    >
      <ScrollBody>
        <SectionCard>
          <SettingField form={form} name="companyName" nextName="packetHeader" />
          <SettingField form={form} name="packetHeader" />
          <SettingField form={form} name="disclaimer">
            <DisclaimerReset form={form} />
          </SettingField>
        </SectionCard>
      </ScrollBody>
    </StackScreenFrame>
  );
}
