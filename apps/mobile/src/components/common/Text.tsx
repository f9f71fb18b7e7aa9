import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, textScale, typography, type ColorName } from '../../constants/theme';

interface Props extends TextProps {
  preset?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
  preset = 'body',
  color = 'text',
  centered,
  style,
  ...rest
}: Props): ReactNode {
  const isLarge = typography[preset].fontSize > typography.body.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? textScale.large : textScale.full}
      style={[
        typography[preset],
        { color: colors[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
