import { useWatch } from 'react-hook-form';
import NoticeBanner from '../../components/feedback/NoticeBanner.js';

/** Offers `savedContact` back after a carrier change, which may only have corrected a spelling. */
export default function ReplacedContactNotice({ form, savedContact }) {
  const [carrierContact, suggestedContact] = useWatch({
    control: form.control,
    name: ['carrierContact', 'suggestedContact'],
  });
  if (carrierContact !== suggestedContact || carrierContact === savedContact) return null;

  return (
    <NoticeBanner
      tone="info"
      title={`The carrier contact was ${carrierContact === '' ? 'cleared' : 'changed too'}.`}
      message={`It was: ${savedContact}`}
      actionTitle="Keep That Contact"
      onAction={() => form.setValue('carrierContact', savedContact, { shouldDirty: true })}
    />
  );
}
