import AppText from '../../components/display/AppText.js';
import IconTile from '../../components/display/IconTile.js';
import ListRow from '../../components/lists/ListRow.js';

/** A fact, or with `onPress` an action. Its text is never shortened. */
export default function IconRow({ icon, tone, title, text, onPress, disabled }) {
  return (
    <ListRow
      leading={<IconTile name={icon} tone={disabled ? 'neutral' : tone} />}
      title={title}
      label={`${title}, ${text}`}
      hasChevron={Boolean(onPress)}
      disabled={disabled}
      onPress={onPress}
    >
      <AppText variant="caption">{text}</AppText>
    </ListRow>
  );
}
