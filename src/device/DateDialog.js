import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import ChoiceSheet from '../components/overlays/ChoiceSheet.js';
import { colors } from '../theme/index.js';
import { convertToCalendarDate, convertToLocalNoon } from '../utils/calendarDate.js';

/** The iOS picker fires no event when the shown date is chosen, so Done commits that date. */
function IosDateSheet({ title, initialDate, onSelect, onCancel }) {
  const [shownDate, setShownDate] = useState(initialDate);
  return (
    <ChoiceSheet title={title} onDone={() => onSelect(shownDate)} onClose={onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="light"
        accentColor={colors.primary}
        value={convertToLocalNoon(shownDate)}
        onValueChange={(_event, date) => setShownDate(convertToCalendarDate(date))}
        style={styles.picker}
      />
    </ChoiceSheet>
  );
}

/** Uses the imperative API: the Android component reopens whenever a callback prop changes. */
function AndroidDateDialog({ initialDate, onSelect, onCancel, onError }) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: convertToLocalNoon(initialDate),
      onValueChange: (_event, date) => onSelect(convertToCalendarDate(date)),
      onDismiss: onCancel,
      onError,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

/** Open while mounted. Dates are "YYYY-MM-DD" strings. */
export default function DateDialog(props) {
  return Platform.OS === 'ios' ? <IosDateSheet {...props} /> : <AndroidDateDialog {...props} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
