import { Dimensions } from 'react-native';
import { maxFontScaleByVariant, typography } from '../src/theme/index.js';

/**
 * Approximates a phone's large-text setting, which a browser lacks, by scaling the style rules of
 * the type scale. A variant with a scale limit is recognized by its font size.
 */
export function emulateFontScale(fontScale) {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });

  const limitByFontSize = Object.fromEntries(
    Object.entries(maxFontScaleByVariant).map(([name, limit]) => [
      typography[name].fontSize,
      limit,
    ]),
  );
  for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (style?.lineHeight.endsWith('px')) style.lineHeight = '1.35';
    if (!style?.fontSize.endsWith('px')) continue;
    const fontSize = parseFloat(style.fontSize);
    style.fontSize = `${fontSize * Math.min(fontScale, limitByFontSize[fontSize] ?? Infinity)}px`;
  }
}
