import { useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import TouchTarget from '../../../components/buttons/TouchTarget.js';
import AppText from '../../../components/display/AppText.js';
import Icon from '../../../components/display/Icon.js';
import FieldBox from '../../../components/fields/FieldBox.js';
import FieldFrame from '../../../components/fields/FieldFrame.js';
import { useScrollIntoView } from '../../../components/layout/ScrollBody.js';
import { useDependencies } from '../../../context/DependenciesContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { useToday } from '../../../context/TodayContext.js';
import { colors } from '../../../theme/index.js';
import { formatDate } from '../../../utils/calendarDate.js';

/** `onChanged(date)` is called only if the chosen date differs from the current one. */
export default function FormDateField({ form, name, label, isRequired, onChanged, children }) {
  const { DateDialog } = useDependencies();
  const { reportFailure } = useToast();
  const today = useToday();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  const frameRef = useRef(null);
  const scrollIntoView = useScrollIntoView();

  // A failed save focuses the first invalid field; a date takes no keyboard focus, so it scrolls.
  useImperativeHandle(field.ref, () => ({ focus: () => scrollIntoView(frameRef.current) }), [
    scrollIntoView,
  ]);

  function openDialog() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(date) {
    setIsOpen(false);
    if (date === field.value) return;
    field.onChange(date);
    onChanged?.(date);
  }

  function reportDialogError() {
    setIsOpen(false);
    reportFailure('Couldn’t open the calendar. Try again.');
  }

  const dateText = field.value ? formatDate(field.value) : 'No date';
  const error = fieldState.error?.message;
  return (
    <FieldFrame ref={frameRef} label={label} isRequired={isRequired} error={error}>
      <TouchTarget label={`${label}, ${dateText}`} onPress={openDialog}>
        <FieldBox isFocused={isOpen} isInvalid={Boolean(error)}>
          <AppText color={field.value ? colors.text : colors.placeholder}>{dateText}</AppText>
          <Icon name="calendar-outline" />
        </FieldBox>
      </TouchTarget>
      {children}
      {isOpen && (
        <DateDialog
          title={label}
          initialDate={field.value ?? today}
          onSelect={selectDate}
          onCancel={() => setIsOpen(false)}
          onError={reportDialogError}
        />
      )}
    </FieldFrame>
  );
}
