import type { FC, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/themes';

interface Props {
  /** Drawn under the status bar. Without one, the content starts below the status bar. */
  header?: ReactNode;
  children?: ReactNode;
}

export const Screen: FC<Props> = ({ header, children }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingTop = header ? 0 : insets.top;
  return (
    // Edge-to-edge Android does not resize for the keyboard, so both platforms use padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        layout.fill,
        {
          backgroundColor: colors.background,
          paddingTop,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      {children}
    </KeyboardAvoidingView>
  );
};
