import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../theme/index.js';
import TouchTarget from '../buttons/TouchTarget.js';
import ChoiceSheet from '../overlays/ChoiceSheet.js';

function renderItems(labelByValue) {
  return Object.entries(labelByValue).map(([value, label]) => (
    <Picker.Item key={value} value={value} label={label} color={colors.text} />
  ));
}

function WheelPicker({ label, options, value, onChange, children }) {
  // Null while the sheet is closed.
  const [shownValue, setShownValue] = useState(null);

  function openSheet() {
    Keyboard.dismiss();
    setShownValue(value);
  }

  function commitValue() {
    setShownValue(null);
    onChange(shownValue);
  }

  return (
    <>
      <TouchTarget label={`${label}, ${options[value]}`} onPress={openSheet}>
        {children}
      </TouchTarget>
      {shownValue !== null && (
        <ChoiceSheet title={label} onDone={commitValue} onClose={() => setShownValue(null)}>
          <Picker selectedValue={shownValue} onValueChange={setShownValue} itemStyle={styles.item}>
            {renderItems(options)}
          </Picker>
        </ChoiceSheet>
      )}
    </>
  );
}

function DropdownPicker({ label, options, value, onChange, children }) {
  return (
    <View style={styles.anchor}>
      <View aria-hidden>{children}</View>
      <Picker
        mode="dropdown"
        accessibilityLabel={`${label}, ${options[value]}`}
        selectedValue={value}
        onValueChange={(selectedValue) => onChange(selectedValue)}
        style={styles.dropdown}
      >
        {renderItems(options)}
      </Picker>
    </View>
  );
}

/**
 * Makes `children` open the platform's picker: a wheel in a sheet on iOS, otherwise a dropdown that
 * lies over them. `options` maps each value to its label.
 */
export default function OptionPicker(props) {
  return Platform.OS === 'ios' ? <WheelPicker {...props} /> : <DropdownPicker {...props} />;
}

const styles = StyleSheet.create({
  item: { color: colors.text },
  anchor: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  // Invisible, but with a non-zero opacity: TalkBack skips a fully transparent view.
  dropdown: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: colors.transparent,
    opacity: 0.01,
  },
});
