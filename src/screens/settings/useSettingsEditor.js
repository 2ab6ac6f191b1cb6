import { useDependencies } from '../../context/DependenciesContext.js';
import { useSettings } from '../../context/StoreContext.js';
import { buildSettingsValues, validateSettingsForm } from '../../domain/forms/settingsForm.js';
import useEditor from '../shared/forms/useEditor.js';
import useInitialFocus from '../shared/forms/useInitialFocus.js';

/** Returns `useEditor`'s result for the settings in `names`, of which `focusedName` is focused. */
export default function useSettingsEditor(names, focusedName) {
  const { decimalSeparator } = useDependencies();
  const editor = useEditor({
    defaultValues: buildSettingsValues(useSettings(), names),
    validateValues: (values) => validateSettingsForm(values, decimalSeparator),
  });
  useInitialFocus(editor.form, focusedName);
  return editor;
}
