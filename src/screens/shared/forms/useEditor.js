import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import useValidatedForm from '../../../components/fields/useValidatedForm.js';
import { useConfirmation } from '../../../context/DialogContext.js';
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
 * `submitForm(task)` validates and calls `task(fields)`; `runTask(task)` skips the validation. A task
 * that has saved calls `closeEditor`, with a navigation action unless it goes back.
 */
export default function useEditor({ hasUnsavedDefaults = false, onDiscard, ...formOptions }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const form = useValidatedForm(formOptions);
  const { runAction, isBusy } = useGuardedAction();
  const [pendingNavigation, setPendingNavigation] = useState(null);
  // Also stops a tap that arrives before the render that shows `pendingNavigation`.
  const isClosedRef = useRef(false);

  const hasUnsavedInput = form.formState.isDirty || hasUnsavedDefaults;
  usePreventRemove(hasUnsavedInput && !pendingNavigation, async ({ data }) => {
    if (isBusy || !(await requestConfirmation(DISCARD_DIALOG))) return;
    await onDiscard?.();
    navigation.dispatch(data.action);
  });

  // Navigation waits for the render that lifts usePreventRemove, which would otherwise block it.
  useEffect(() => {
    if (pendingNavigation) navigation.dispatch(pendingNavigation);
  }, [navigation, pendingNavigation]);

  function runTask(task) {
    if (!isClosedRef.current) runAction(task);
  }

  function closeEditor(action = CommonActions.goBack()) {
    isClosedRef.current = true;
    setPendingNavigation(action);
  }

  return {
    form,
    isSaving: isBusy || pendingNavigation !== null,
    runTask,
    submitForm: (task) => form.handleSubmit((fields) => runTask(() => task(fields)))(),
    closeEditor,
  };
}
