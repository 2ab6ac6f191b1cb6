import FormTextField from '../../components/fields/FormTextField.js';
import { SETTING_FIELDS } from './settingFields.js';

export default function SettingField({ form, name, ...fieldProps }) {
  const { label, hint, inputProps } = SETTING_FIELDS[name];
  return (
    <FormTextField
      form={form}
      name={name}
      label={label}
      hint={hint}
      {...inputProps}
      {...fieldProps}
    />
  );
}
