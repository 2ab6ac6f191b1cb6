import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/display/AppText.js';
import RowDivider from '../../components/lists/RowDivider.js';
import { colors, spacing } from '../../theme/index.js';
import CopyTarget from '../shared/claims/CopyTarget.js';

const VARIANT_BY_KIND = {
  plain: 'detail',
  title: 'heading',
  heading: 'overline',
  item: 'detail',
  total: 'heading',
};

function PacketRow({ kind, label, text }) {
  return (
    <AppText testID="packet-row" variant={VARIANT_BY_KIND[kind]} style={styles[kind]}>
      {label !== '' && (
        <AppText variant="detail" color={colors.secondaryText}>
          {label}
        </AppText>
      )}
      {text.slice(label.length)}
    </AppText>
  );
}

/** One paragraph of `section`. A long press on it copies the whole section. */
function PacketParagraph({ section, paragraph, hasDivider }) {
  const isFirst = paragraph === section.paragraphs[0];
  return (
    <>
      {hasDivider && <RowDivider />}
      <CopyTarget
        testID="packet-paragraph"
        name={section.name}
        text={section.text}
        label={paragraph.text}
        style={[styles.paragraph, !isFirst && styles.continuation]}
      >
        {paragraph.rows.map((row, index) => (
          <PacketRow key={index} {...row} />
        ))}
      </CopyTarget>
    </>
  );
}

export default memo(PacketParagraph);

const styles = StyleSheet.create({
  paragraph: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  continuation: { paddingTop: 0 },
  item: { fontWeight: '700' },
  total: { marginTop: spacing.xxs },
});
