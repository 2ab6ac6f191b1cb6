import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import ChoiceChips from '../../components/fields/ChoiceChips.js';
import FormTextField from '../../components/fields/FormTextField.js';
import { useToday } from '../../context/TodayContext.js';
import { addCalendarDays } from '../../utils/calendarDate.js';
import FormDateField from '../shared/forms/FormDateField.js';

const DATE_CHOICES = [
  { text: 'Tomorrow', dayCount: 1 },
  { text: '1 week', dayCount: 7 },
  { text: '30 days', dayCount: 30 },
];
const CLEAR_CHOICE = { text: 'Clear', dayCount: null };

function NextActionDateField({ form }) {
  const today = useToday();
  const nextActionDate = useWatch({ control: form.control, name: 'nextActionDate' });

  function chooseDate({ dayCount }) {
    const date = dayCount === null ? null : addCalendarDays(today, dayCount);
    form.setValue('nextActionDate', date, { shouldDirty: true });
  }

  return (
    <FormDateField form={form} name="nextActionDate" label="Next action date">
      <ChoiceChips
        choices={nextActionDate ? [...DATE_CHOICES, CLEAR_CHOICE] : DATE_CHOICES}
        onChoose={chooseDate}
      />
    </FormDateField>
  );
}

function FollowUpFields({ form }) {
  return (
    <>
      <FormTextField
        form={form}
        name="nextAction"
        label="Next action"
        nextName="notes"
        placeholder="What happens next with the carrier"
      />
      <NextActionDateField form={form} />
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
