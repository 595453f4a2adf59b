import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Badge } from '../../../../components/ui/Badge';
import { Dot } from '../../../../components/ui/Dot';
import { Icon } from '../../../../components/ui/Icon';
import { Spinner } from '../../../../components/ui/Spinner';
import type { RowSummary } from '../../../../rules/list/rowSummary';
import { STATUS_COLORS } from '../../../../theme/colors';
import { EXPIRY_ACCENTS } from '../../../../theme/domainAppearance';
import { layout } from '../../../../theme/layout';
import { spacing } from '../../../../theme/spacing';
import { useLayoutSize } from '../../../../theme/useLayoutSize';
import type { Domain } from '../../../../types/domain';

interface Props {
  domain: Domain;
  summary: RowSummary;
}

export const DomainRowText: FC<Props> = ({ domain, summary }) => {
  const { isStacked } = useLayoutSize();
  const lineStyle = isStacked ? styles.stackedLine : [layout.row, styles.line];
  return (
    <View style={styles.lines}>
      <View style={isStacked ? styles.stackedLine : layout.splitRow}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {domain.name}
        </AppText>
        <Badge
          label={summary.daysLeftText}
          accent={EXPIRY_ACCENTS[summary.expiryState]}
        />
      </View>

      <View style={lineStyle}>
        {/* A long registrar is shortened, so that the date stays whole. */}
        <View style={isStacked ? styles.stackedLine : styles.registration}>
          {domain.registrar !== null && (
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}
              style={layout.shrink}
            >
              {domain.registrar}
            </AppText>
          )}
          {domain.registrar !== null && !isStacked && (
            <AppText
              variant="secondary"
              color="textSecondary"
              style={styles.noShrink}
            >
              ·
            </AppText>
          )}
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.noShrink}
          >
            {summary.expiryText}
          </AppText>
        </View>
        {summary.costText !== null && (
          <AppText variant="label" isNumeric style={styles.noShrink}>
            {summary.costText}
          </AppText>
        )}
      </View>

      <View style={layout.splitRow}>
        <View style={styles.group}>
          {summary.status === null ? (
            <Spinner size={12} />
          ) : (
            <Dot color={STATUS_COLORS[summary.status]} />
          )}
          <AppText variant="caption" color="textTertiary" isNumeric>
            {summary.statusText}
          </AppText>
          {summary.errorText !== null && (
            <AppText variant="badge" color="danger">
              {summary.errorText}
            </AppText>
          )}
        </View>
        <View style={styles.group}>
          {!domain.willRenew && (
            <Badge label="Letting expire" accent="neutral" />
          )}
          {domain.autoRenew && <Icon name="sync-outline" size={14} />}
          {domain.whoisPrivacy && (
            <Icon name="shield-checkmark-outline" size={14} />
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2 },
  line: { justifyContent: 'space-between' },
  stackedLine: { maxWidth: '100%', alignItems: 'flex-start', gap: 2 },
  registration: { flexShrink: 1, flexDirection: 'row', gap: spacing.xs },
  noShrink: { flexShrink: 0 },
  group: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});
