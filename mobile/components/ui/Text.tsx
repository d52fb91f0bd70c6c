import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { textSize } from '@/constants/textSize';
import { fonts, type Colors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type Weight = keyof typeof fonts;

const variant = (size: number, line: number, weight: Weight): { size: number; line: number; weight: Weight } => ({
  size,
  line,
  weight,
});

const variants = {
  title: variant(24, 32, 'bold'),
  section: variant(18, 25, 'bold'),
  cardTitle: variant(16, 22, 'bold'),
  lead: variant(16, 24, 'regular'),
  body: variant(14, 21, 'regular'),
  meta: variant(12, 17, 'regular'),
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  weight?: Weight;
  tone?: keyof Colors;
  centred?: boolean;
  heading?: 1 | 2 | 3;
}

export function Text({
  variant: name = 'body',
  weight,
  tone = 'text',
  centred,
  heading,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { size, line, weight: usualWeight } = variants[name];
  const most = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        { fontSize: textSize(size, most), lineHeight: textSize(line, most), flexShrink: 1, minWidth: 0 },
        { color: colors[tone], fontFamily: fonts[weight ?? usualWeight] },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
