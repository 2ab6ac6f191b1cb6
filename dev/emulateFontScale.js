import { Dimensions } from 'react-native';
import { DISPLAY_FONT_SIZE, MAX_DISPLAY_FONT_SCALE, typography } from '../src/theme/index.js';

/**
 * Approximates a phone's large-text setting, which a browser lacks, by scaling the style rules of
 * the type scale. It ignores the limits of individual elements, so it is harsher than a phone.
 */
export function emulateFontScale(fontScale) {
  const getDimensions = Dimensions.get;
  const scaledDimensions = { ...getDimensions('window'), fontScale };
  Dimensions.get = (name) => (name === 'window' ? scaledDimensions : getDimensions(name));

  const displayLineHeight = typography.subtitle.lineHeight;
  const thresholdByProperty = { fontSize: DISPLAY_FONT_SIZE, lineHeight: displayLineHeight };

  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    for (const [property, threshold] of Object.entries(thresholdByProperty)) {
      if (!rule.style?.[property].endsWith('px')) continue;
      const size = parseFloat(rule.style[property]);
      const scale = size >= threshold ? Math.min(fontScale, MAX_DISPLAY_FONT_SCALE) : fontScale;
      rule.style[property] = `${size * scale}px`;
    }
  }
}
