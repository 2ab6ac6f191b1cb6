import { parseDateField } from './dateField.js';
import { parseOptionalTextField } from './fields.js';

export const EMPTY_FOLLOW_UP_VALUES = { nextAction: '', nextActionDate: null };

export function buildFollowUpValues({ nextAction, nextActionDate }) {
  return { nextAction: nextAction ?? '', nextActionDate };
}

/** Returns the parser results of the next action's two fields. */
export function parseFollowUpFields(values) {
  return {
    nextAction: parseOptionalTextField(values.nextAction),
    nextActionDate: parseDateField(values.nextActionDate),
  };
}
