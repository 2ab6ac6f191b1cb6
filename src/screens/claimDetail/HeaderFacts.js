import { StyleSheet } from 'react-native';
import AppText from '../../components/display/AppText.js';
import CardBand from '../../components/layout/CardBand.js';
import WrapRow from '../../components/layout/WrapRow.js';
import { spacing } from '../../theme/index.js';
import { convertToCalendarDate, formatDate } from '../../utils/calendarDate.js';
import CopyTarget from './CopyTarget.js';

function listFacts(claim) {
  return [
    ['PRO', claim.proNumber],
    ['BOL', claim.bolNumber],
    ['Vendor', claim.vendor],
    ['Delivered', formatDate(claim.deliveryDate)],
    ['Received by', claim.receiver],
    ['Location', claim.location],
    ['Filed on', claim.filedAt && formatDate(convertToCalendarDate(claim.filedAt))],
    ['Carrier contact', claim.carrierContact],
  ].filter(([, text]) => text);
}

export default function HeaderFacts({ claim }) {
  return (
    <CardBand>
      <WrapRow rowGap={0}>
        {listFacts(claim).map(([name, text]) => (
          <CopyTarget key={name} name={name} text={text} style={styles.fact}>
            <AppText variant="overline">{name}</AppText>
            <AppText variant="strong" numberOfLines={3}>
              {text}
            </AppText>
          </CopyTarget>
        ))}
      </WrapRow>
      <AppText variant="caption">Press and hold a value to copy it.</AppText>
    </CardBand>
  );
}

const styles = StyleSheet.create({
  // Two columns; a value wider than its column takes the whole row.
  fact: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', paddingVertical: spacing.xs },
});
