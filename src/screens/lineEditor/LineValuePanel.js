import { useWatch } from 'react-hook-form';
import ValuePanel from '../../components/display/ValuePanel.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { findValueError } from '../../domain/forms/lineItemForm.js';
import { calculateLineValue } from '../../domain/value.js';
import { describeCountedUnits, describeLineNote } from '../shared/claims/lineText.js';

export default function LineValuePanel({ form, validateValues, otherLineItems }) {
  const numberFormat = useNumberFormat();
  const { fields, errors } = validateValues(useWatch({ control: form.control }));
  const valueError = findValueError(errors);
  if (valueError) return <ValuePanel label="Line value" detail={valueError} />;

  const unitsText = describeCountedUnits(fields, numberFormat);
  const operator = fields.includesShortage ? 'at' : '×';
  return (
    <ValuePanel
      label="Line value"
      detail={`${unitsText} ${operator} ${numberFormat.formatMoney(fields.unitValueMinor)}`}
      valueText={numberFormat.formatMoney(calculateLineValue(fields))}
      {...describeLineNote(fields, otherLineItems, numberFormat)}
    />
  );
}
