import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useScrollIntoView } from '../layout/ScrollBody.js';
import BoxedInput from './BoxedInput.js';
import FieldFrame from './FieldFrame.js';

/** Keyboard settings for PRO, BOL and SKU, which autocorrection would corrupt. */
export const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  spellCheck: false,
};

/**
 * Return moves the focus to `nextName`. `formatText` rewrites the text on blur. With
 * `isErrorHidden` the caller shows the message, and the field only its red border;
 * `scrollTargetRef` is then the view that holds both.
 */
export default function FormTextField({
  form,
  name,
  label,
  nextName,
  hint,
  isRequired,
  isErrorHidden = false,
  multiline = false,
  formatText = (text) => text,
  onTextEdited,
  scrollTargetRef,
  children,
  ...inputProps
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const error = fieldState.error?.message;
  const frameRef = useRef(null);
  const targetRef = scrollTargetRef ?? frameRef;
  const inputRef = useRef(null);
  const scrollIntoView = useScrollIntoView();

  // Scrolled to here too, because focusing an input that already has the focus fires no event.
  useImperativeHandle(
    field.ref,
    () => ({
      focus() {
        inputRef.current.focus();
        scrollIntoView(targetRef.current);
      },
    }),
    [scrollIntoView, targetRef],
  );

  function handleChangeText(text) {
    field.onChange(text);
    onTextEdited?.(text);
  }

  function handleBlur() {
    scrollIntoView(null);
    const text = form.getValues(name);
    if (text === '') return;

    const formattedText = formatText(text);
    if (formattedText !== text) field.onChange(formattedText);
    form.trigger(name);
  }

  const returnKeyProps = {
    returnKeyType: nextName ? 'next' : 'done',
    submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: nextName && (() => form.setFocus(nextName)),
  };

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      isRequired={isRequired}
      error={isErrorHidden ? undefined : error}
      hint={hint}
      footer={children}
    >
      <BoxedInput
        ref={inputRef}
        label={label}
        accessibilityHint={error ?? hint}
        value={field.value}
        isInvalid={Boolean(error)}
        multiline={multiline}
        onChangeText={handleChangeText}
        onFocus={() => scrollIntoView(targetRef.current)}
        onBlur={handleBlur}
        {...(!multiline && returnKeyProps)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
