import { useWatch } from 'react-hook-form';
import AppText from '../../components/display/AppText.js';
import ChoiceChips from '../../components/fields/ChoiceChips.js';
import FieldMessage from '../../components/fields/FieldMessage.js';
import ColumnRow from '../../components/layout/ColumnRow.js';
import { useSettings } from '../../context/StoreContext.js';
import { useToday } from '../../context/TodayContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { calculateDueDate } from '../../domain/deadline.js';
import { calculateNextDueDate } from '../../domain/forms/claimForm.js';
import { parseDateField } from '../../domain/forms/dateField.js';
import { countCalendarDays } from '../../utils/calendarDate.js';
import FormDateField from '../shared/forms/FormDateField.js';

const COMPARED_DATE_NAMES = ['deliveryDate', 'dueDate', 'shipDate', 'discoveredDate'];

export default function DateFields({ form }) {
  const { defaultWindowDays } = useSettings();
  const { formatCount } = useNumberFormat();
  const today = useToday();
  const [deliveryDate, dueDate] = useWatch({
    control: form.control,
    name: ['deliveryDate', 'dueDate'],
  });
  const windowDays = countCalendarDays(deliveryDate, dueDate);
  const isDeliveryInRange = !parseDateField(deliveryDate).error;

  function setDueDate(date) {
    form.setValue('dueDate', date, { shouldDirty: true });
    form.trigger(COMPARED_DATE_NAMES);
  }

  function handleDeliveryChanged(date) {
    setDueDate(calculateNextDueDate({ deliveryDate, dueDate }, date, defaultWindowDays));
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
        >
          {isDeliveryInRange && deliveryDate > today && (
            <FieldMessage
              tone="warning"
              message="This delivery date is in the future. You can still save."
            />
          )}
        </FormDateField>
        <FormDateField
          form={form}
          name="dueDate"
          label="Due date"
          isRequired
          onChanged={() => form.trigger('dueDate')}
        />
      </ColumnRow>
      {isDeliveryInRange && windowDays >= 0 && (
        <AppText variant="caption">
          {formatCount(windowDays, 'day')} after delivery
          {windowDays === defaultWindowDays ? ', your default in Settings.' : '.'}
        </AppText>
      )}
      {isDeliveryInRange && windowDays !== defaultWindowDays && (
        <ChoiceChips
          icon="refresh"
          choices={[{ text: `Use ${formatCount(defaultWindowDays, 'day')}` }]}
          onChoose={() => setDueDate(calculateDueDate(deliveryDate, defaultWindowDays))}
        />
      )}
    </>
  );
}
