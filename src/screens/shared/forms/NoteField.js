import FormTextField from '../../../components/fields/FormTextField.js';

export default function NoteField({ form }) {
  return (
    <FormTextField
      form={form}
      name="noteText"
      label="What happened"
      hint="For your log. Never in a packet or a CSV."
      multiline
    />
  );
}
