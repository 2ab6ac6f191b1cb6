import { memo } from 'react';
import FormTextField from '../../components/fields/FormTextField.js';
import NextActionFields from '../shared/forms/NextActionFields.js';

function FollowUpFields({ form }) {
  return (
    <>
      <NextActionFields form={form} nextName="notes" />
      <FormTextField
        form={form}
        name="notes"
        label="Notes"
        hint="Notes appear in the packet."
        multiline
      />
    </>
  );
}

export default memo(FollowUpFields);
