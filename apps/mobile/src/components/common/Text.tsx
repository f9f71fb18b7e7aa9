import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typography, type ColorName } from '../../constants/theme';

const MAX_TEXT_SCALE = 2;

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
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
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
