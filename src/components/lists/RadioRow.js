import { colors } from '../../theme/index.js';
import Icon from '../display/Icon.js';
import ListRow from './ListRow.js';

export default function RadioRow({ title, isSelected, disabled = false, ...props }) {
  const radioIcon = isSelected ? 'radio-button-on' : 'radio-button-off';
  return (
    <ListRow
      role="radio"
      title={title}
      label={title}
      aria-checked={isSelected}
      disabled={disabled}
      titleColor={disabled ? colors.placeholder : undefined}
      leading={
        <Icon
          name={disabled ? 'lock-closed' : radioIcon}
          size={22}
          color={isSelected ? colors.primary : colors.placeholder}
        />
      }
      {...props}
    />
  );
}
