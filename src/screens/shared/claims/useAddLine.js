import { useNavigation } from '@react-navigation/native';
import { useToast } from '../../../context/ToastContext.js';
import { MAX_LINE_ITEM_COUNT } from '../../../domain/limits.js';
import { RULE_MESSAGES } from '../../../domain/ruleError.js';

/** Returns `addLine()`, which opens a blank line, or reports that `lineCount` is at the limit. */
export default function useAddLine(claimId, lineCount) {
  const navigation = useNavigation();
  const { reportFailure } = useToast();

  return function addLine() {
    if (lineCount >= MAX_LINE_ITEM_COUNT) reportFailure(RULE_MESSAGES.lineItemLimit);
    else navigation.navigate('LineEditor', { claimId });
  };
}
