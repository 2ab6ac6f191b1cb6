import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import CardList from '../../components/lists/CardList.js';
import { spacing } from '../../theme/index.js';
import PacketParagraph from './PacketParagraph.js';

function listParagraphs(sections) {
  return sections.flatMap((section, sectionIndex) =>
    section.paragraphs.map((paragraph, index) => ({
      key: `${section.name} ${index}`,
      section,
      paragraph,
      hasDivider: sectionIndex > 0 && index === 0,
    })),
  );
}

function renderParagraph({ section, paragraph, hasDivider }) {
  return <PacketParagraph section={section} paragraph={paragraph} hasDivider={hasDivider} />;
}

/** Virtualized by paragraph, because one section can hold 200 lines. `children` go above it. */
export default function PacketPreview({ sections, children }) {
  const items = useMemo(() => listParagraphs(sections), [sections]);
  const header = (
    <View style={styles.header}>
      {children}
      <AppText variant="caption" style={styles.hint}>
        Press and hold a section to copy only that part.
      </AppText>
    </View>
  );
  return <CardList items={items} renderRow={renderParagraph} header={header} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.sm },
  hint: { paddingHorizontal: spacing.xxs },
});
