import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { listImportChanges } from '../../rules/import/importChanges';
import { formatMoney } from '../../rules/money';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';
import { useLayoutSize } from '../../theme/useLayoutSize';
import type { ImportEntry, OverwritePolicy } from '../../types/import';
import { formatDate } from '../../utils/formatDate';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ENTRY_APPEARANCE } from './entryAppearance';

interface Props {
  entry: ImportEntry;
  overwritePolicy: OverwritePolicy;
}

const describeEntry = ({ entry, overwritePolicy }: Props): string => {
  switch (entry.kind) {
    case 'invalid':
      return entry.reason;
    case 'duplicate':
      return listImportChanges(entry, overwritePolicy).join('\n');
    case 'new': {
      const { registrar, expiryDate, renewalCost, currency } = entry.domain;
      return [
        registrar,
        formatDate(expiryDate),
        renewalCost !== null && formatMoney(renewalCost, currency),
      ]
        .filter(Boolean)
        .join(' · ');
    }
  }
};

export const ImportEntryRow: FC<Props> = ({ entry, overwritePolicy }) => {
  const { isStacked } = useLayoutSize();
  return (
    <View accessible style={[styles.row, !isStacked && layout.row]}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {entry.kind === 'invalid' ? entry.name : entry.domain.name}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {describeEntry({ entry, overwritePolicy })}
        </AppText>
      </View>
      <Badge {...ENTRY_APPEARANCE[entry.kind]} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
});
