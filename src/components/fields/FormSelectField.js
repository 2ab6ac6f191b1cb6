import { useController } from 'react-hook-form';
import AppText from '../display/AppText.js';
import Icon from '../display/Icon.js';
import FieldBox from './FieldBox.js';
import FieldFrame from './FieldFrame.js';
import OptionPicker from './OptionPicker.js';

export default function FormSelectField({ form, name, label, options, onSelected }) {
  const { field } = useController({ control: form.control, name });

  function handleChange(value) {
    field.onChange(value);
    onSelected?.(value);
  }

  return (
    <FieldFrame label={label}>
      <OptionPicker label={label} options={options} value={field.value} onChange={handleChange}>
        <FieldBox>
          <AppText>{options[field.value]}</AppText>
          <Icon name="chevron-down" size={18} />
        </FieldBox>
      </OptionPicker>
    </FieldFrame>
  );
}
