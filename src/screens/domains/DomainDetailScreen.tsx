import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { FC } from 'react';
import { BottomBar } from '../../components/layout/BottomBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useOverlays } from '../../components/modals/overlayContext';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DetailRow } from '../../components/ui/DetailRow';
import { formatMoney } from '../../rules/money';
import { useAppSelector } from '../../state/hooks';
import { selectDomain } from '../../state/selectors/domainSelectors';
import type { RootScreenProps } from '../../types/navigation';
import { CategoryCard } from './components/detail/CategoryCard';
import { DatesCard } from './components/detail/DatesCard';
import { DetailHeader } from './components/detail/DetailHeader';
import { StatusCard } from './components/detail/StatusCard';
import { RenewSheet } from './components/sheets/RenewSheet';

// The header may truncate a longer name.
const MAX_HEADER_NAME_LENGTH = 30;

const formatFlag = (value: boolean): string => (value ? 'On' : 'Off');

export const DomainDetailScreen: FC<RootScreenProps<'DomainDetail'>> = ({
  navigation,
  route,
}) => {
  const { openOverlay } = useOverlays();
  const isFocused = useIsFocused();
  const domain = useAppSelector(state =>
    selectDomain(state, route.params.domainId),
  );
  const isDeleted = domain === undefined;

  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);

  if (isDeleted) {
    return <Screen />;
  }
  return (
    <Screen header={<DetailHeader domain={domain} />}>
      <ScrollContent>
        <StatusCard domain={domain} />
        <DatesCard domain={domain} />
        <Card title="Cost">
          <DetailRow
            label="Renewal"
            value={
              domain.renewalCost === null
                ? `Not set (${domain.currency})`
                : formatMoney(domain.renewalCost, domain.currency)
            }
          />
          <DetailRow label="Auto-renew" value={formatFlag(domain.autoRenew)} />
          <DetailRow
            label="Plan to renew"
            value={formatFlag(domain.willRenew)}
          />
        </Card>
        <CategoryCard domain={domain} />
        <Card title="Privacy">
          <DetailRow
            label="WHOIS privacy"
            value={formatFlag(domain.whoisPrivacy)}
          />
        </Card>
        <Card title="Notes">
          <AppText
            selectable
            color={domain.notes ? 'textSecondary' : 'textTertiary'}
          >
            {domain.notes || 'No notes'}
          </AppText>
        </Card>
        {domain.name.length > MAX_HEADER_NAME_LENGTH && (
          <Card title="Full name">
            <AppText selectable color="textSecondary">
              {domain.name}
            </AppText>
          </Card>
        )}
      </ScrollContent>
      <BottomBar>
        <Button
          label="Mark as renewed"
          icon="checkmark-circle-outline"
          onPress={() => openOverlay(<RenewSheet domains={[domain]} />)}
        />
      </BottomBar>
    </Screen>
  );
};
