import { useWatch } from 'react-hook-form';
import ChoiceChips from '../../components/fields/ChoiceChips.js';
import FormTextField from '../../components/fields/FormTextField.js';
import { selectSuggestions } from '../../domain/suggestions.js';

/** Suggests the values of `name` on earlier claims. `onChosen(text)` follows a tap on one. */
export default function SuggestingField({
  form,
  name,
  suggestionIndex,
  onChosen,
  children,
  ...fieldProps
}) {
  const typedText = useWatch({ control: form.control, name });
  // A value that the form opened with is complete.
  const isPrefilled = typedText !== '' && typedText === form.formState.defaultValues[name];

  function chooseSuggestion({ text }) {
    form.setValue(name, text, { shouldDirty: true });
    onChosen?.(text);
  }

  return (
    <FormTextField
      form={form}
      name={name}
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    >
      <ChoiceChips
        icon="time-outline"
        isScrollable
        choices={isPrefilled ? [] : selectSuggestions(suggestionIndex, name, typedText)}
        onChoose={chooseSuggestion}
      />
      {children}
    </FormTextField>
  );
}
