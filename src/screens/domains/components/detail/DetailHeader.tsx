import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { StackHeader } from '../../../../components/layout/StackHeader';
import { AppText } from '../../../../components/ui/AppText';
import { Badge } from '../../../../components/ui/Badge';
import { IconButton } from '../../../../components/ui/IconButton';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import {
  EXPIRY_STATE_LABELS,
  formatDaysLeft,
  getDaysLeft,
  getExpiryState,
} from '../../../../rules/expiry';
import { useAppSelector } from '../../../../state/hooks';
import { selectToday } from '../../../../state/selectors/domainSelectors';
import { EXPIRY_ACCENTS } from '../../../../theme/domainAppearance';
import { layout } from '../../../../theme/layout';
import { spacing } from '../../../../theme/spacing';
import { lightTheme, ThemeContext } from '../../../../theme/themes';
import { useLayoutSize } from '../../../../theme/useLayoutSize';
import type { Domain } from '../../../../types/domain';
import { useConfirmDelete } from '../../hooks/useConfirmDelete';

interface Props {
  domain: Domain;
}

const Countdown: FC<Props> = ({ domain }) => {
  const daysLeft = getDaysLeft(domain.expiryDate, useAppSelector(selectToday));
  const expiryState = getExpiryState(daysLeft);
  return (
    <View accessible style={styles.countdown}>
      <AppText
        variant={expiryState === 'expired' ? 'title' : 'hero'}
        color="onFill"
        align="center"
      >
        {formatDaysLeft(daysLeft)}
      </AppText>
      <View style={layout.row}>
        {/* The header is dark in both themes, so its badge is light in both. */}
        <ThemeContext value={lightTheme}>
          <Badge
            label={EXPIRY_STATE_LABELS[expiryState]}
            accent={
              expiryState === 'active' ? 'primary' : EXPIRY_ACCENTS[expiryState]
            }
          />
        </ThemeContext>
        <AppText variant="secondary" color="onFill">
          {domain.willRenew
            ? `Auto-renew is ${domain.autoRenew ? 'on' : 'off'}`
            : 'Letting expire'}
        </AppText>
      </View>
    </View>
  );
};

export const DetailHeader: FC<Props> = ({ domain }) => {
  const navigation = useRootNavigation();
  const confirmDelete = useConfirmDelete();
  const { isShort } = useLayoutSize();
  return (
    <StackHeader
      title={domain.name}
      subtitle={domain.registrar ?? undefined}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            label="Edit"
            icon="create-outline"
            color="onFill"
            onPress={() =>
              navigation.navigate('DomainForm', { domainId: domain.id })
            }
          />
          <IconButton
            label="Delete"
            icon="trash-outline"
            color="onFill"
            onPress={() => confirmDelete([domain])}
          />
        </>
      }
    >
      {!isShort && <Countdown domain={domain} />}
    </StackHeader>
  );
};

const styles = StyleSheet.create({
  countdown: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
