// Two spellings are the same name or number if their keys are equal.
import { normalizeIdentifier, normalizeText } from '../utils/text.js';

export function getNameKey(name) {
  return normalizeText(name);
}

export function getNumberKey(number) {
  return normalizeIdentifier(number);
}
