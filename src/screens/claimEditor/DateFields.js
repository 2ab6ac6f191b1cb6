import { useWatch } from 'react-hook-form';
import AppText from '../../components/display/AppText.js';
import ChoiceChips from '../../components/fields/ChoiceChips.js';
import FieldMessage from '../../components/fields/FieldMessage.js';
import ColumnRow from '../../components/layout/ColumnRow.js';
import { useSettings } from '../../context/StoreContext.js';
import { useToday } from '../../context/TodayContext.js';
import { calculateDueDate } from '../../domain/deadline.js';
import { countCalendarDays } from '../../utils/calendarDate.js';
import { formatCount } from '../../utils/quantity.js';
import FormDateField from '../shared/forms/FormDateField.js';

export default function DateFields({ form }) {
  const { defaultWindowDays } = useSettings();
  const today = useToday();
  const [deliveryDate, dueDate, isDueDateCustom] = useWatch({
    control: form.control,
    name: ['deliveryDate', 'dueDate', 'isDueDateCustom'],
  });
  const windowDays = countCalendarDays(deliveryDate, dueDate);

  function applyDefaultDueDate(startDate) {
    form.setValue('isDueDateCustom', false, { shouldDirty: true });
    form.setValue('dueDate', calculateDueDate(startDate, defaultWindowDays), { shouldDirty: true });
  }

  function handleDeliveryChanged(date) {
    if (!isDueDateCustom) applyDefaultDueDate(date);
    form.trigger('dueDate');
  }

  function handleDueChanged() {
    form.setValue('isDueDateCustom', true, { shouldDirty: true });
    form.trigger('dueDate');
  }

  return (
    <>
      <ColumnRow minColumnWidth={150}>
        <FormDateField
          form={form}
          name="deliveryDate"
          label="Delivery date"
          isRequired
          onChanged={handleDeliveryChanged}
        />
        <FormDateField
          form={form}
          name="dueDate"
          label="Due date"
          isRequired
          onChanged={handleDueChanged}
        />
      </ColumnRow>
      {deliveryDate > today && (
        <FieldMessage
          tone="warning"
          message="This delivery date is in the future. You can still save."
        />
      )}
      {windowDays >= 0 && (
        <AppText variant="caption">
          {formatCount(windowDays, 'day')} after delivery
          {windowDays === defaultWindowDays ? ', your default in Settings.' : '.'}
        </AppText>
      )}
      {windowDays !== defaultWindowDays && (
        <ChoiceChips
          icon="refresh"
          choices={[{ text: `Use ${formatCount(defaultWindowDays, 'day')}` }]}
          onChoose={() => applyDefaultDueDate(deliveryDate)}
        />
      )}
    </>
  );
}
