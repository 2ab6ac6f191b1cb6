import { useChoice } from '../../context/DialogContext.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { findValueError } from '../../domain/forms/lineItemForm.js';
import { calculateLineValue } from '../../domain/value.js';
import { describeCountedUnits } from '../shared/claims/lineText.js';

/**
 * Returns `confirmResolved()`, to call once Resolved is turned on. On a line that counts both kinds
 * of units, it asks which of them are resolved and updates `form`.
 */
export default function useResolveQuestion(form, validateValues) {
  const requestChoice = useChoice();
  const numberFormat = useNumberFormat();

  return async function confirmResolved() {
    const { fields: line, errors } = validateValues(form.getValues());
    if (!line.includesShortage || line.qtyRejected === 0) return;

    const remainingLine = { ...line, includesShortage: false };
    const hasValue = !findValueError(errors);
    const arrivedChoice = {
      title: 'Missing units arrived',
      ...(hasValue && {
        detail: `${describeCountedUnits(remainingLine, numberFormat)} still counted`,
        valueText: numberFormat.formatMoney(calculateLineValue(remainingLine)),
      }),
    };
    const wholeLineChoice = {
      title: 'Whole line',
      detail: 'Nothing counted',
      valueText: numberFormat.formatMoney(0),
    };
    const choice = await requestChoice({
      icon: 'checkmark-done-outline',
      title: 'What is resolved?',
      message: `This line counts both ${line.condition} and missing units.`,
      choices: [arrivedChoice, wholeLineChoice],
    });

    if (choice !== wholeLineChoice) form.setValue('resolved', false, { shouldDirty: true });
    if (choice === arrivedChoice) {
      form.setValue('qtyReceived', form.getValues('qtyShipped'), { shouldDirty: true });
    }
  };
}
