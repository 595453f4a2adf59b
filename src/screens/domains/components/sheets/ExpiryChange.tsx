import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Icon } from '../../../../components/ui/Icon';
import type { ColorName } from '../../../../theme/colors';
import { radii, spacing } from '../../../../theme/spacing';
import { useTheme } from '../../../../theme/themes';
import { useLayoutSize } from '../../../../theme/useLayoutSize';
import type { IsoDate } from '../../../../types/domain';
import { formatDate } from '../../../../utils/formatDate';

interface Props {
  currentExpiry: IsoDate;
  newExpiry: IsoDate;
}

const LabelledDate: FC<{ label: string; date: IsoDate; color: ColorName }> = ({
  label,
  date,
  color,
}) => (
  <View accessible style={styles.date}>
    <AppText variant="secondary" color="textSecondary">
      {label}
    </AppText>
    <AppText variant="cardTitle" color={color}>
      {formatDate(date)}
    </AppText>
  </View>
);

export const ExpiryChange: FC<Props> = ({ currentExpiry, newExpiry }) => {
  const { colors } = useTheme();
  const { isStacked } = useLayoutSize();
  return (
    <View
      style={[
        styles.box,
        !isStacked && styles.sideBySide,
        { backgroundColor: colors.surfaceVariant },
      ]}
    >
      <LabelledDate label="Current expiry" date={currentExpiry} color="text" />
      <Icon
        name={isStacked ? 'arrow-down' : 'arrow-forward'}
        color="textSecondary"
      />
      <LabelledDate label="New expiry" date={newExpiry} color="primary" />
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  sideBySide: { flexDirection: 'row', justifyContent: 'space-around' },
  date: { alignItems: 'center' },
});
