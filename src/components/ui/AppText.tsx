import type { FC } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/themes';
import { typography } from '../../theme/typography';
import type { TextVariant } from '../../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Left by default, so that right-to-left names line up with their neighbours. */
  align?: 'left' | 'center' | 'right';
  /** Uses tabular figures. */
  isNumeric?: boolean;
}

export const AppText: FC<Props> = ({
  variant = 'body',
  color = 'text',
  align = 'left',
  isNumeric,
  style,
  ...textProps
}) => {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        styles.text,
        isNumeric && styles.numeric,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  text: { minWidth: 0, maxWidth: '100%' },
  numeric: { fontVariant: ['tabular-nums'] },
});
