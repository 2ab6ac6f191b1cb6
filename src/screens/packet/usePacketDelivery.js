import { useState } from 'react';
import { useDependencies } from '../../context/DependenciesContext.js';
import { useActions } from '../../context/StoreContext.js';
import { useToast } from '../../context/ToastContext.js';
import { formatReference } from '../../domain/claim.js';
import { formatDocument } from '../../domain/packetDocument.js';

/**
 * Copy and Share Text, each logged only after it has succeeded. `deliveryMethod` is the latest
 * success, `copied` or `shared`, or null. Neither holds its button: on iOS, the promise of a share
 * that is cancelled inside the chosen app never settles.
 */
export default function usePacketDelivery(claim, { title, subject }, sections) {
  const { copyText, shareText } = useDependencies();
  const { logActivity } = useActions();
  const { reportSuccess, reportFailure } = useToast();
  const [deliveryMethod, setDeliveryMethod] = useState(null);
  const noun = title.toLowerCase();

  function recordDelivery(method) {
    const detail = `${title} ${method}`;
    setDeliveryMethod(method);
    logActivity([claim.id], { kind: 'packetCopied', detail }).then(
      () => reportSuccess(detail),
      (error) => reportFailure(`${detail}, but it couldn’t be added to the activity log.`, error),
    );
  }

  function copyDocument() {
    copyText(formatDocument(sections)).then(
      () => recordDelivery('copied'),
      (error) => reportFailure(`Couldn’t copy the ${noun}. Try again, or use Share Text.`, error),
    );
  }

  function shareDocument() {
    shareText({
      title: `${subject}, ${claim.carrier}, ${formatReference(claim)}`,
      text: formatDocument(sections),
    }).then(
      (isShared) => isShared && recordDelivery('shared'),
      (error) => reportFailure(`Couldn’t share the ${noun}. Try again, or use Copy.`, error),
    );
  }

  return { copyDocument, shareDocument, deliveryMethod };
}
