import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { hasErrors } from '../../domain/forms/fields.js';
import { MAX_SINGLE_LINE_LENGTH } from '../../domain/limits.js';

function convertToResolverResult({ fields, errors }) {
  if (!hasErrors(errors)) return { values: fields, errors: {} };
  const entries = Object.entries(errors).map(([name, message]) => [
    name,
    { type: 'rule', message },
  ]);
  return { values: {}, errors: Object.fromEntries(entries) };
}

/** `validateValues(values)` returns `{ fields, errors }`; `handleSubmit` receives the `fields`. */
export default function useValidatedForm({ defaultValues, validateValues }) {
  const form = useForm({
    defaultValues,
    resolver: (values) => convertToResolverResult(validateValues(values)),
  });

  // Any change rechecks every visible error, because rules span fields (a BOL clears the PRO's
  // error). Text that may be over a length limit is checked at once.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, values, errors }) {
          const names = Object.keys(errors);
          if (values[name]?.length > MAX_SINGLE_LINE_LENGTH) names.push(name);
          if (names.length > 0) form.trigger(names);
        },
      }),
    [form],
  );

  return form;
}
