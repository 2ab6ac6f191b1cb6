import SectionCard from '../../components/layout/SectionCard.js';
import FormDateField from '../shared/forms/FormDateField.js';
import NoteField from '../shared/forms/NoteField.js';

export default function NoteCard({ form }) {
  return (
    <SectionCard>
      <NoteField form={form} />
      <FormDateField form={form} name="noteDate" label="Date" />
    </SectionCard>
  );
}
