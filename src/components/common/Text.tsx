import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { MANUAL_TEXT_SCALE } from '@/theme/textScale';
import { usePalette } from '@/theme/theme';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: ColorRole;
  centered?: boolean;
  /** Only for text in a space that cannot grow, such as a ring or a tab. */
  maxScale?: number;
}

const sheets = new Map<string, TextStyle>();

export function textStyle(variant: TextVariant, maxScale = Infinity): TextStyle {
  const scale = Math.min(MANUAL_TEXT_SCALE, maxScale);
  const key = `${variant} ${scale}`;
  const base = TEXT_STYLES[variant];
  const style =
    sheets.get(key) ??
    StyleSheet.create({
      text: { ...base, fontSize: base.fontSize * scale, lineHeight: base.lineHeight * scale },
    }).text;
  sheets.set(key, style);
  return style;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  maxScale,
  style,
  ...rest
}: Props): ReactElement {
  const color = usePalette()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        textStyle(variant, maxScale),
        styles.fits,
        { color },
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ fits: { maxWidth: '100%' }, centered: { textAlign: 'center' } });
