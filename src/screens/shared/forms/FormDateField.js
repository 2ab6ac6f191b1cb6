import { useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import IconButton from '../../../components/buttons/IconButton.js';
import TouchTarget from '../../../components/buttons/TouchTarget.js';
import AppText from '../../../components/display/AppText.js';
import Icon from '../../../components/display/Icon.js';
import FieldBox from '../../../components/fields/FieldBox.js';
import FieldFrame from '../../../components/fields/FieldFrame.js';
import { useScrollIntoView } from '../../../components/layout/ScrollBody.js';
import { useDependencies } from '../../../context/DependenciesContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { useToday } from '../../../context/TodayContext.js';
import { colors, spacing } from '../../../theme/index.js';
import { formatDate } from '../../../utils/calendarDate.js';

/**
 * `onChanged(date)` is called only if the chosen date differs from the current one. With
 * `isClearable`, a button sets the value back to null.
 */
export default function FormDateField({
  form,
  name,
  label,
  hint,
  isRequired,
  isClearable = false,
  onChanged,
  children,
}) {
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
    // The new date can bring an error or a warning, which must be seen before Save.
    scrollIntoView(frameRef.current);
    onChanged?.(date);
  }

  function reportDialogError(dialogError) {
    setIsOpen(false);
    reportFailure('Couldn’t open the calendar. Try again.', dialogError);
  }

  const dateText = field.value ? formatDate(field.value) : 'No date';
  const hasClearButton = isClearable && field.value !== null;
  const error = fieldState.error?.message;
  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      isRequired={isRequired}
      error={error}
      hint={hint}
      footer={children}
    >
      <View>
        <TouchTarget
          label={`${label}, ${dateText}`}
          accessibilityHint={error ?? hint}
          onPress={openDialog}
        >
          <FieldBox isFocused={isOpen} isInvalid={Boolean(error)}>
            <AppText
              color={field.value ? colors.text : colors.placeholder}
              style={hasClearButton && styles.clearableText}
            >
              {dateText}
            </AppText>
            {!hasClearButton && <Icon name="calendar-outline" />}
          </FieldBox>
        </TouchTarget>
        {hasClearButton && (
          <IconButton
            icon="close-circle"
            size={20}
            label={`Clear ${label}`}
            onPress={() => selectDate(null)}
            style={styles.clearButton}
          />
        )}
      </View>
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

const styles = StyleSheet.create({
  clearableText: { marginRight: spacing.xl },
  clearButton: { position: 'absolute', top: 0, right: 0, bottom: 0 },
});
