import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import ConfirmationDialog from '../components/overlays/ConfirmationDialog.js';
import createRequiredContext from './createRequiredContext.js';

const [ConfirmationContext, useConfirmation] = createRequiredContext('ConfirmationProvider');

/** Returns `requestConfirmation(dialogProps)`, which resolves to the user's answer. */
export { useConfirmation };

export function ConfirmationProvider({ children }) {
  const [request, setRequest] = useState(null);

  const requestConfirmation = useCallback((dialogProps) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ dialogProps, resolve }));
  }, []);

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && <ConfirmationDialog {...request.dialogProps} onAnswer={handleAnswer} />}
    </ConfirmationContext>
  );
}
