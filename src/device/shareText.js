import { Share } from 'react-native';

/** Resolves to false if the user dismissed the sheet. Android never reports a dismissal. */
export async function shareText({ title, text }) {
  const { action } = await Share.share({ title, message: text }, { subject: title });
  return action !== Share.dismissedAction;
}
