import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import ChoiceDialog from '../components/overlays/ChoiceDialog.js';
import ConfirmationDialog from '../components/overlays/ConfirmationDialog.js';
import createRequiredContext from './createRequiredContext.js';

const [DialogContext, useRequestAnswer] = createRequiredContext('DialogProvider');

/** Returns `requestConfirmation(dialogProps)`, which resolves to true or false. */
export function useConfirmation() {
  const requestAnswer = useRequestAnswer();
  return (dialogProps) => requestAnswer(ConfirmationDialog, dialogProps);
}

/** Returns `requestChoice(dialogProps)`, which resolves to one of its `choices`, or to null. */
export function useChoice() {
  const requestAnswer = useRequestAnswer();
  return (dialogProps) => requestAnswer(ChoiceDialog, dialogProps);
}

/** Renders the dialog at the root: inside a screen, a modal can freeze `usePreventRemove` on iOS. */
export function DialogProvider({ children }) {
  const [request, setRequest] = useState(null);

  const requestAnswer = useCallback((Dialog, dialogProps) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ Dialog, dialogProps, resolve }));
  }, []);

  function handleAnswer(answer) {
    setRequest(null);
    request.resolve(answer);
  }

  return (
    <DialogContext value={requestAnswer}>
      {children}
      {request && <request.Dialog {...request.dialogProps} onAnswer={handleAnswer} />}
    </DialogContext>
  );
}
