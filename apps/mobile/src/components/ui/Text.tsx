import { typography } from '@plinth/tokens';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ContentColor, useContentColor } from './surface';

type TextVariant = keyof typeof typography;

/** Reading text is absent from this table: it follows the system text size without a limit. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  displaySmall: 1.2,
  numberSmall: 1.5,
  number: 1.3,
  numberLarge: 1.1,
  countdown: 1,
  tabLabel: 1.15,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'primary', align, style, ...props }: TextProps) {
  const textColor = useContentColor(color);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], { color: textColor, textAlign: align }, style]}
      {...props}
    />
  );
}

export function Heading({ variant = 'title', ...props }: TextProps) {
  return <Text role="heading" variant={variant} {...props} />;
}
