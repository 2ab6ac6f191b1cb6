import { useWatch } from 'react-hook-form';
import ChoiceChips from '../../../components/fields/ChoiceChips.js';
import FormTextField from '../../../components/fields/FormTextField.js';
import { useToday } from '../../../context/TodayContext.js';
import { addCalendarDays } from '../../../utils/calendarDate.js';
import FormDateField from './FormDateField.js';

const DAY_COUNT_BY_TEXT = { Tomorrow: 1, '1 week': 7, '30 days': 30 };

function DateChips({ form, onDateChosen }) {
  const today = useToday();
  const [nextAction, nextActionDate] = useWatch({
    control: form.control,
    name: ['nextAction', 'nextActionDate'],
  });

  const dateChoices = Object.entries(DAY_COUNT_BY_TEXT).map(([text, dayCount]) => {
    const date = addCalendarDays(today, dayCount);
    return { text, date, isSelected: date === nextActionDate };
  });
  const noneChoice = { text: 'None', date: null, isSelected: !nextAction && !nextActionDate };

  function chooseDate({ date }) {
    form.setValue('nextActionDate', date, { shouldDirty: true });
    if (date === null) form.setValue('nextAction', '', { shouldDirty: true });
    else onDateChosen();
  }

  return <ChoiceChips choices={[noneChoice, ...dateChoices]} onChoose={chooseDate} />;
}

/** "None" clears the text as well as the date. A date fills an empty text with `defaultAction`. */
export default function NextActionFields({ form, nextName, defaultAction = '' }) {
  function fillEmptyAction() {
    if (form.getValues('nextAction') === '') {
      form.setValue('nextAction', defaultAction, { shouldDirty: true });
    }
  }

  return (
    <>
      <FormTextField
        form={form}
        name="nextAction"
        label="Next action"
        nextName={nextName}
        placeholder="What happens next with the carrier"
      />
      <FormDateField
        form={form}
        name="nextActionDate"
        label="Next action date"
        onChanged={fillEmptyAction}
      >
        <DateChips form={form} onDateChosen={fillEmptyAction} />
      </FormDateField>
    </>
  );
}
