export const colors = {
  topBar: '#2d3e50',
  topBarSecondaryText: '#cbd5e1',
  primary: '#2563eb',
  primaryBackground: '#eff6ff',
  primaryBorder: '#bfdbfe',
  page: '#f8fafc',
  surface: '#ffffff',
  text: '#1e293b',
  secondaryText: '#475569',
  placeholder: '#64748b',
  inverseText: '#ffffff',
  divider: '#e2e8f0',
  outline: '#cbd5e1',
  fieldBorder: '#8492a6',
  progress: '#059669',
  danger: '#b91c1c',
  dangerOutline: '#fecaca',
  warning: '#b45309',
  success: '#047857',
  transparent: 'transparent',
  backdrop: 'rgba(15, 23, 42, 0.55)',
};

/** `text` on `tint` is a chip or a banner; `emphasis` is text on white; `edge` marks a card. */
export const tones = {
  danger: { text: '#b91c1c', tint: '#fee2e2', emphasis: colors.danger, edge: '#dc2626' },
  warning: { text: '#92400e', tint: '#fef3c7', emphasis: colors.warning, edge: '#f59e0b' },
  success: { text: '#065f46', tint: '#d1fae5', emphasis: colors.success, edge: colors.progress },
  info: { text: '#1e40af', tint: '#dbeafe', emphasis: colors.primary, edge: colors.primary },
  neutral: { text: '#475569', tint: '#f1f5f9', emphasis: colors.text, edge: colors.primary },
};

/** The Summary's bars. `ages` darken with the days since filing; the last is for no filing date. */
export const chartColors = {
  ages: ['#93c5fd', '#60a5fa', colors.primary, '#1e3a8a', colors.fieldBorder],
  received: colors.progress,
  remainder: colors.outline,
};

export const shadows = {
  card: '0 1px 2px rgba(15, 23, 42, 0.05)',
  floating: '0 6px 16px rgba(15, 23, 42, 0.25)',
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { field: 8, button: 10, card: 16, sheet: 20, pill: 999 };
export const sizes = { touchTarget: 48, topBar: 52, tabBar: 58, floatingClearance: 88 };

/** Centers a block and limits its width on a tablet. */
export const contentColumn = { width: '100%', maxWidth: 640, alignSelf: 'center' };

const tabularFigures = { fontVariant: ['tabular-nums'] };

export const typography = {
  countdown: { fontSize: 34, lineHeight: 40, fontWeight: '700' },
  metric: { fontSize: 26, lineHeight: 32, fontWeight: '700', ...tabularFigures },
  compactMetric: { fontSize: 21, lineHeight: 32, fontWeight: '700', ...tabularFigures },
  barLargeTitle: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  barTitle: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  barAction: { fontSize: 17, lineHeight: 22 },
  barDetail: { fontSize: 15, lineHeight: 20 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  amount: { fontSize: 16, lineHeight: 22, fontWeight: '700', ...tabularFigures },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18, color: colors.secondaryText },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  overline: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    color: colors.secondaryText,
  },
};

/** Titles, text in a bar and figures that must stay on one line follow the system font scale this far. */
export const maxFontScaleByVariant = {
  countdown: 1.3,
  title: 1.6,
  metric: 1.3,
  compactMetric: 1.2,
  barLargeTitle: 1.3,
  barTitle: 1.3,
  barAction: 1.3,
  barDetail: 1.3,
};
