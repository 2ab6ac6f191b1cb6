import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import useValidatedForm from '../../../components/fields/useValidatedForm.js';
import { useConfirmation } from '../../../context/ConfirmationContext.js';
import useGuardedAction from './useGuardedAction.js';

const DISCARD_DIALOG = {
  icon: 'create-outline',
  title: 'Discard changes?',
  message: 'What you entered here has not been saved.',
  confirmTitle: 'Discard',
  cancelTitle: 'Keep Editing',
};

/**
 * The form of an editor screen, with a confirmation before Cancel, Back or a swipe discards input.
 * `hasUnsavedDefaults` marks `defaultValues` themselves as unsaved input.
 *
 * `submitForm(task)` validates and calls `task(fields)`; `runAndExit(task)` skips the validation.
 * A task resolves to the function that leaves the screen, or to nothing to stay on it.
 */
export default function useEditor({ hasUnsavedDefaults = false, onDiscard, ...formOptions }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const form = useValidatedForm(formOptions);
  const { runAction, isBusy } = useGuardedAction();
  const [exit, setExit] = useState(null);
  const hasExitedRef = useRef(false);

  const hasUnsavedInput = form.formState.isDirty || hasUnsavedDefaults;
  usePreventRemove(hasUnsavedInput && !exit, async ({ data }) => {
    if (isBusy || !(await requestConfirmation(DISCARD_DIALOG))) return;
    await onDiscard?.();
    navigation.dispatch(data.action);
  });

  // Navigation waits for the render that lifts usePreventRemove, which would otherwise block it.
  useEffect(() => {
    exit?.leaveScreen();
  }, [exit]);

  function runAndExit(task) {
    return runAction(async () => {
      if (hasExitedRef.current) return;
      const leaveScreen = await task();
      if (!leaveScreen) return;
      hasExitedRef.current = true;
      setExit({ leaveScreen });
    });
  }

  return {
    form,
    isSaving: isBusy || exit !== null,
    runAndExit,
    submitForm: (task) => form.handleSubmit((fields) => runAndExit(() => task(fields)))(),
  };
}
