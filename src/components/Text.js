import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';
import { colors, fontFamilies, typeScale } from '../theme';

export const MAX_FONT_SCALE = 1.5;
/** Devanagari needs room above and below the line. */
const LINE_HEIGHTS = { en: 1.3, hi: 1.5 };

const DEVANAGARI_PATTERN = /[\u0900-\u097f]/;

/** The style of a `typeScale` variant for the current language and `content`. `color` names a theme colour. */
export function useTextStyle({ variant = 'body', weight, color, isMono, content } = {}) {
  const { i18n } = useTranslation();
  const language = DEVANAGARI_PATTERN.test(content) ? 'hi' : i18n.language;
  const { fontSize, letterSpacing, textTransform, ...defaults } = typeScale[variant];
  const size = language === 'hi' && variant === 'label' ? fontSize + 1 : fontSize;
  return {
    fontSize: size,
    lineHeight: Math.round(size * LINE_HEIGHTS[language]),
    fontFamily: isMono ? fontFamilies.mono : fontFamilies[language][weight ?? defaults.weight],
    color: colors[color ?? defaults.color ?? 'ink'],
    letterSpacing: language === 'hi' || isMono ? 0 : letterSpacing,
    textTransform,
  };
}

export function Text({ variant, weight, color, isMono, align, isFlexible, style, ...props }) {
  const textStyle = useTextStyle({ variant, weight, color, isMono, content: props.children });
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyle, { textAlign: align }, isFlexible && { flex: 1 }, style]}
      {...props}
    />
  );
}
