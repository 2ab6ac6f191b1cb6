import { useWatch } from 'react-hook-form';
import FormSwitchRow from '../../components/fields/FormSwitchRow.js';
import { canIncludeShortage } from '../../domain/forms/lineItemForm.js';

/** Hidden while the form's line is short or has no missing units. */
export default function ShortageSwitch({ form, validateValues }) {
  const isApplicable = useWatch({
    control: form.control,
    compute: (values) => canIncludeShortage(validateValues(values).fields),
  });
  if (!isApplicable) return null;

  return (
    <FormSwitchRow
      form={form}
      name="includesShortage"
      label="Also count missing units"
      hint="Adds Shipped minus Received."
    />
  );
}
