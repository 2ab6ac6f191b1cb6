import { convertToCalendarDate, convertToDateTime } from '../../utils/calendarDate.js';
import { joinText } from '../../utils/text.js';
import { parsePastDateField } from './dateField.js';
import { collectResults, parseMultilineField } from './fields.js';
import {
  buildFollowUpValues,
  EMPTY_FOLLOW_UP_VALUES,
  parseFollowUpFields,
} from './followUpForm.js';

/** With `isActionDone` the follow-up starts empty, so that saving clears the action. */
export function buildLogValues(claim, { today, isActionDone }) {
  return {
    noteText: '',
    noteDate: today,
    ...(isActionDone ? EMPTY_FOLLOW_UP_VALUES : buildFollowUpValues(claim)),
  };
}

export function buildNoteValues(entry) {
  return { noteText: entry.detail, noteDate: convertToCalendarDate(entry.at) };
}

function parseNoteFields(values, today) {
  return {
    noteText: parseMultilineField(values.noteText),
    noteDate: parsePastDateField(values.noteDate, today),
  };
}

/** `doneAction`, if given, becomes the first line of the entry. */
export function validateLogForm(values, { today, doneAction }) {
  const noteText = joinText([doneAction && `Done: ${doneAction}`, values.noteText.trim()], '\n');
  return collectResults({
    ...parseNoteFields({ ...values, noteText }, today),
    ...parseFollowUpFields(values),
  });
}

export function validateNoteForm(values, today) {
  const { fields, errors } = collectResults(parseNoteFields(values, today));
  if (fields.noteText === '') errors.noteText = 'Write what happened, or delete this entry.';
  return { fields, errors };
}

/** Converts the validated fields to the `{ note, fields }` of `logUpdate`. `entry` is the one being edited. */
export function buildLogUpdate({ noteText, noteDate, ...fields }, now, entry) {
  const at = convertToDateTime(noteDate, entry?.at, now);
  // Without `at`, an entry takes the time of the write and sorts above that write's other entries.
  const note = { id: entry?.id, detail: noteText, at: at === now ? undefined : at };
  return { note: noteText === '' ? null : note, fields };
}
