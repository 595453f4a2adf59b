import { memo } from 'react';
import { Controller } from 'react-hook-form';
import { CurrencyField } from '../../../../components/forms/CurrencyField';
import { FieldPair } from '../../../../components/forms/FieldPair';
import { FormTextField } from '../../../../components/forms/FormTextField';
import { Card } from '../../../../components/ui/Card';
import { RowGroup } from '../../../../components/ui/RowGroup';
import type { DomainFormControl } from '../../hooks/useDomainForm';
import { DateField } from './DateField';
import { SwitchField } from './SwitchField';

interface Props {
  control: DomainFormControl;
}

export const RenewalFields = memo<Props>(({ control }) => (
  <Card title="Renewal">
    <FieldPair>
      <DateField
        control={control}
        name="registrationDate"
        label="Registration date"
      />
      <DateField control={control} name="expiryDate" label="Expiry date" />
    </FieldPair>
    <FieldPair>
      <FormTextField
        control={control}
        name="renewalCost"
        label="Cost"
        placeholder="Not set"
        keyboardType="decimal-pad"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="currency"
        render={({ field }) => (
          <CurrencyField value={field.value} onChange={field.onChange} />
        )}
      />
    </FieldPair>
    <RowGroup>
      <SwitchField control={control} name="autoRenew" title="Auto-renew" />
      <SwitchField
        control={control}
        name="whoisPrivacy"
        title="WHOIS privacy"
      />
      <SwitchField
        control={control}
        name="willRenew"
        title="Plan to renew"
        subtitle="Turn off to let it expire without reminders"
      />
      <SwitchField
        control={control}
        name="statusCheckEnabled"
        title="Check website"
        subtitle="Turn off for mail-only or parked names"
      />
    </RowGroup>
  </Card>
));
