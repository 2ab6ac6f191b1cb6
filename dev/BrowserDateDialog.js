import { useState } from 'react';
import ChoiceSheet from '../src/components/overlays/ChoiceSheet.js';
import { colors, radii, spacing } from '../src/theme/index.js';

const INPUT_STYLE = {
  margin: `0 ${spacing.lg}px`,
  padding: spacing.md,
  font: '16px system-ui, Roboto, sans-serif',
  color: colors.text,
  border: `1px solid ${colors.fieldBorder}`,
  borderRadius: radii.field,
};

/** Stands in for the native date pickers. */
export default function BrowserDateDialog({ title, initialDate, onSelect, onCancel }) {
  const [shownDate, setShownDate] = useState(initialDate);

  return (
    <ChoiceSheet title={title} onDone={() => onSelect(shownDate || initialDate)} onClose={onCancel}>
      <input
        type="date"
        max="9999-12-31"
        aria-label="Date"
        value={shownDate}
        onChange={(event) => setShownDate(event.target.value)}
        style={INPUT_STYLE}
      />
    </ChoiceSheet>
  );
}
