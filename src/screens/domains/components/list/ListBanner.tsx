import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlays } from '../../../../components/modals/overlayContext';
import { Banner } from '../../../../components/ui/Banner';
import { useReminderBanner } from '../../../../hooks/useReminderBanner';
import { useAppSelector } from '../../../../state/hooks';
import { selectUnconfirmedAutoRenewals } from '../../../../state/selectors/domainSelectors';
import { layout } from '../../../../theme/layout';
import { spacing } from '../../../../theme/spacing';
import { formatCount } from '../../../../utils/formatNumber';
import { AutoRenewSheet } from '../sheets/AutoRenewSheet';

const formatQuestion = (count: number): string =>
  count === 1
    ? '1 domain was set to auto-renew. Did it?'
    : `${formatCount(count, 'domain')} were set to auto-renew. Did they?`;

/** Shows at most one banner. A problem with reminders takes priority. */
export const ListBanner: FC = () => {
  const { openOverlay } = useOverlays();
  const reminderBanner = useReminderBanner();
  const domains = useAppSelector(selectUnconfirmedAutoRenewals);
  if (!reminderBanner && domains.length === 0) {
    return null;
  }
  return (
    <View style={[layout.readableWidth, styles.container]}>
      {reminderBanner ?? (
        <Banner
          icon="sync"
          accent="blue"
          title={formatQuestion(domains.length)}
          action={{
            label: 'Review',
            onPress: () => openOverlay(<AutoRenewSheet domains={domains} />),
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
