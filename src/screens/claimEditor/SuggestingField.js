import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import ChoiceChips from '../../components/fields/ChoiceChips.js';
import FormTextField from '../../components/fields/FormTextField.js';
import { useAllClaims } from '../../context/StoreContext.js';
import { collectEarlierValues, selectSuggestions } from '../../domain/suggestions.js';

/** Suggests the values of `name` on earlier claims. `onChosen` gets the value's latest claim. */
export default function SuggestingField({ form, name, onChosen, ...fieldProps }) {
  const claims = useAllClaims();
  const earlierValues = useMemo(() => collectEarlierValues(claims, name), [claims, name]);
  const typedText = useWatch({ control: form.control, name });

  function chooseSuggestion({ text, claim }) {
    form.setValue(name, text, { shouldDirty: true });
    onChosen?.(claim);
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
        choices={selectSuggestions(earlierValues, typedText)}
        onChoose={chooseSuggestion}
      />
    </FormTextField>
  );
}
