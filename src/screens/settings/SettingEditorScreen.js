import ActionButton from '../../components/buttons/ActionButton.js';
import FormTextField from '../../components/fields/FormTextField.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import SectionCard from '../../components/layout/SectionCard.js';
import { useConfirmation } from '../../context/DialogContext.js';
import { useActions, useSettings, useStoreValue } from '../../context/StoreContext.js';
import { validateSettingsForm } from '../../domain/forms/settingsForm.js';
import { hasAnyClaim } from '../../store/state.js';
import useEditor from '../shared/forms/useEditor.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import { SETTING_FIELDS } from './settingFields.js';

function buildCurrencyDialog(previousCurrency, currency) {
  return {
    icon: 'cash-outline',
    title: `Change to ${currency}?`,
    message: `Nothing is converted: 100.00 ${previousCurrency} becomes 100.00 ${currency} on every claim.`,
    confirmTitle: 'Change Currency',
    isDestructive: false,
  };
}

export default function SettingEditorScreen({ route }) {
  const { name } = route.params;
  const { label, hint, inputProps } = SETTING_FIELDS[name];
  const settings = useSettings();
  const hasClaims = useStoreValue(hasAnyClaim);
  const { updateSettings } = useActions();
  const requestConfirmation = useConfirmation();
  const { form, isSaving, submitForm, closeEditor } = useEditor({
    defaultValues: { [name]: String(settings[name]) },
    validateValues: validateSettingsForm,
  });

  async function saveSetting(fields) {
    if (name === 'currency' && hasClaims && fields.currency !== settings.currency) {
      const dialog = buildCurrencyDialog(settings.currency, fields.currency);
      if (!(await requestConfirmation(dialog))) return;
    }
    await updateSettings(fields);
    closeEditor();
  }

  const submitSetting = () => submitForm(saveSetting);
  return (
    <StackScreenFrame
      title="Edit Setting"
      isEditor
      footer={<ActionButton title="Save" isBusy={isSaving} onPress={submitSetting} />}
    >
      <ScrollBody>
        <SectionCard>
          <FormTextField
            form={form}
            name={name}
            label={label}
            hint={hint}
            autoFocus
            onSubmitEditing={inputProps.multiline ? undefined : submitSetting}
            {...inputProps}
          />
        </SectionCard>
      </ScrollBody>
    </StackScreenFrame>
  );
}
