import TouchTarget from '../../../components/buttons/TouchTarget.js';
import { useDependencies } from '../../../context/DependenciesContext.js';
import { useToast } from '../../../context/ToastContext.js';

const COPY_ACTIONS = [{ name: 'copy', label: 'Copy' }];

/** Copies `text` on a long press, or through the Copy action of a screen reader. */
export default function CopyTarget({ name, text, label = `${name}: ${text}`, ...props }) {
  const { copyText } = useDependencies();
  const { reportSuccess, reportFailure } = useToast();

  function copyValue() {
    return copyText(text).then(
      () => reportSuccess(`${name} copied`),
      (error) => reportFailure('Couldn’t copy. Try again.', error),
    );
  }

  return (
    <TouchTarget
      label={label}
      accessibilityActions={COPY_ACTIONS}
      onAccessibilityAction={copyValue}
      onLongPress={copyValue}
      {...props}
    />
  );
}
