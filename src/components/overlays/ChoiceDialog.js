import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';
import { joinText } from '../../utils/text.js';
import TextButton from '../buttons/TextButton.js';
import TouchTarget from '../buttons/TouchTarget.js';
import AppText from '../display/AppText.js';
import LabeledValue from '../layout/LabeledValue.js';
import DialogFrame from './DialogFrame.js';

function ChoiceButton({ title, detail, valueText, isPrimary, onPress }) {
  const color = isPrimary ? colors.inverseText : colors.primary;
  return (
    <TouchTarget
      label={joinText([title, detail, valueText], ', ')}
      onPress={onPress}
      style={[styles.choice, isPrimary && styles.primary]}
    >
      <LabeledValue
        value={
          valueText && (
            <AppText variant="amount" color={color}>
              {valueText}
            </AppText>
          )
        }
      >
        <AppText variant="strong" color={color}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" color={isPrimary && color}>
            {detail}
          </AppText>
        )}
      </LabeledValue>
    </TouchTarget>
  );
}

/**
 * Answers with one of `choices`, each a `{ title, detail, valueText }`, or with null if cancelled.
 * The first choice is the primary one.
 */
export default function ChoiceDialog({
  choices,
  cancelTitle = 'Keep Editing',
  onAnswer,
  ...frameProps
}) {
  return (
    <DialogFrame {...frameProps} onClose={() => onAnswer(null)}>
      {choices.map((choice, index) => (
        <ChoiceButton
          key={choice.title}
          title={choice.title}
          detail={choice.detail}
          valueText={choice.valueText}
          isPrimary={index === 0}
          onPress={() => onAnswer(choice)}
        />
      ))}
      <TextButton title={cancelTitle} variant="strong" onPress={() => onAnswer(null)} />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
});
