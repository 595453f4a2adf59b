import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Accent } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  accent?: Accent;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export const RowContent: FC<Props> = ({
  title,
  subtitle,
  icon,
  accent = 'primary',
  children,
}) => {
  const { isStacked } = useLayoutSize();
  return (
    <View style={styles.row}>
      {icon && !isStacked && <IconCircle icon={icon} accent={accent} />}
      <View style={layout.fill}>
        <AppText
          variant="bodyStrong"
          color={accent === 'danger' ? 'danger' : 'text'}
          numberOfLines={3}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
