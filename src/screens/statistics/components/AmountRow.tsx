import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { layout } from '../../../theme/layout';
import { spacing } from '../../../theme/spacing';
import type { TextVariant } from '../../../theme/typography';
import { useLayoutSize } from '../../../theme/useLayoutSize';

interface Props {
  title: string;
  subtitle: string;
  amounts: string[];
  amountVariant: TextVariant;
}

export const AmountRow: FC<Props> = ({
  title,
  subtitle,
  amounts,
  amountVariant,
}) => {
  const { isStacked } = useLayoutSize();
  return (
    <View style={[styles.row, !isStacked && styles.sideBySide]}>
      <View style={!isStacked && layout.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      <View style={styles.amounts}>
        {amounts.map(amount => (
          <AppText
            key={amount}
            variant={amountVariant}
            align={isStacked ? 'left' : 'right'}
            isNumeric
          >
            {amount}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  amounts: { justifyContent: 'center' },
});
