import { hasEvidenceLabel } from '../evidence.js';
import { RULE_MESSAGES } from '../ruleError.js';
import { collectResults, parseOptionalTextField, parseTextField } from './fields.js';

export const NEW_EVIDENCE_VALUES = { label: '', required: false, state: 'missing', reference: '' };

export function buildEvidenceValues({ label, required, state, reference }) {
  return { label, required, state, reference: reference ?? '' };
}

export function validateEvidenceForm(values, otherEvidenceItems) {
  const { fields, errors } = collectResults({
    label: parseTextField(values.label),
    required: { value: values.required },
    state: { value: values.state },
    reference: parseOptionalTextField(values.reference),
  });

  if (fields.label === '') errors.label = 'Enter a name for this item.';
  if (fields.label && hasEvidenceLabel(otherEvidenceItems, fields.label)) {
    errors.label = RULE_MESSAGES.duplicateEvidence;
  }
  return { fields, errors };
}
