import { useFormState, useWatch } from 'react-hook-form';
import FieldMessage from '../../components/fields/FieldMessage.js';
import FormDateField from '../shared/forms/FormDateField.js';

/** A day before `deliveryDate` is usually a slip of the year, but may be right for lost freight. */
export default function StatusDateField({ form, name, deliveryDate, ...fieldProps }) {
  const date = useWatch({ control: form.control, name });
  const { errors } = useFormState({ control: form.control, name });
  const isEarly = date !== null && date < deliveryDate;
  return (
    <FormDateField form={form} name={name} {...fieldProps}>
      {isEarly && !errors[name] && (
        <FieldMessage tone="warning" message="This is before the delivery date. Check the year." />
      )}
    </FormDateField>
  );
}
