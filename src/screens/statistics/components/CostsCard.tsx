import type { FC } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { RowGroup } from '../../../components/ui/RowGroup';
import type { CostTotal } from '../../../rules/costTotals';
import { formatAmount } from '../../../rules/money';
import { formatCount } from '../../../utils/formatNumber';
import { AmountRow } from './AmountRow';

interface Props {
  costs: CostTotal[];
}

export const CostsCard: FC<Props> = ({ costs }) => (
  <Card title="Renewal costs" note="Not converted">
    {costs.length === 0 ? (
      <AppText color="textSecondary">
        No costs yet. Add one to a domain to see totals.
      </AppText>
    ) : (
      <RowGroup>
        {costs.map(({ currency, total, average, domainCount }) => (
          <View key={currency} accessible>
            <AmountRow
              title={currency}
              subtitle={`${formatCount(domainCount, 'domain')} · average ${formatAmount(average, currency)}`}
              amounts={[formatAmount(total, currency)]}
              amountVariant="header"
            />
          </View>
        ))}
      </RowGroup>
    )}
  </Card>
);
