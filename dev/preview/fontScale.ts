import { Dimensions } from 'react-native';

/** Imitates the system text size, which the web renderer ignores. Icons stay fixed, as on a phone. */
export const applyFontScale = (fontScale: number): void => {
  const reportFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const rules = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule instanceof CSSStyleRule);
  for (const { style } of rules) {
    for (const property of ['fontSize', 'lineHeight'] as const) {
      if (style[property].endsWith('px')) {
        style[property] = `${parseFloat(style[property]) * fontScale}px`;
      }
    }
  }
};
