import ActionButton from '../../components/buttons/ActionButton.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import SectionCard from '../../components/layout/SectionCard.js';
import { useDependencies } from '../../context/DependenciesContext.js';
import { useConfirmation } from '../../context/DialogContext.js';
import { useActions, useSettings, useStoreValue } from '../../context/StoreContext.js';
import { hasAnyClaim } from '../../store/state.js';
import { formatAmount } from '../../utils/money.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import SettingField from './SettingField.js';
import { SETTING_FIELDS } from './settingFields.js';
import useSettingsEditor from './useSettingsEditor.js';

function buildCurrencyDialog(previousCurrency, currency, decimalSeparator) {
  const amountText = formatAmount(100_00, decimalSeparator);
  return {
    icon: 'cash-outline',
    title: `Change to ${currency}?`,
    message: `Nothing is converted: ${amountText} ${previousCurrency} becomes ${amountText} ${currency} on every claim.`,
    confirmTitle: 'Change Currency',
    isDestructive: false,
  };
}

export default function SettingEditorScreen({ route }) {
  const { name } = route.params;
  const { decimalSeparator } = useDependencies();
  const settings = useSettings();
  const hasClaims = useStoreValue(hasAnyClaim);
  const { updateSettings } = useActions();
  const requestConfirmation = useConfirmation();
  const { form, isSaving, submitForm, closeEditor } = useSettingsEditor([name], name);

  async function saveSetting(fields) {
    if (name === 'currency' && hasClaims && fields.currency !== settings.currency) {
      const dialog = buildCurrencyDialog(settings.currency, fields.currency, decimalSeparator);
      if (!(await requestConfirmation(dialog))) return;
    }
    await updateSettings(fields);
    closeEditor();
  }

  const submitSetting = () => submitForm(saveSetting);
  return (
    <StackScreenFrame
      title={SETTING_FIELDS[name].label}
      isEditor
      footer={<ActionButton title="Save" isBusy={isSaving} onPress={submitSetting} />}
    >
      <ScrollBody>
        <SectionCard>
          <SettingField form={form} name={name} onSubmitEditing={submitSetting} />
        </SectionCard>
      </ScrollBody>
    </StackScreenFrame>
  );
}
