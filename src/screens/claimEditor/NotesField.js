import FormTextField from '../../components/fields/FormTextField.js';

export default function NotesField({ form }) {
  return (
    <FormTextField
      form={form}
      name="notes"
      label="Notes"
      hint="Printed in the packet. For a private note, use Log Update."
      multiline
    />
  );
}
