import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { FormTextField } from '../../../../components/forms/FormTextField';
import { Stepper } from '../../../../components/forms/Stepper';
import { BottomSheet } from '../../../../components/modals/BottomSheet';
import { useCurrentOverlay } from '../../../../components/modals/overlayContext';
import { AppText } from '../../../../components/ui/AppText';
import { AsyncButton } from '../../../../components/ui/AsyncButton';
import { Banner } from '../../../../components/ui/Banner';
import { costInputSchema, formatCostInput } from '../../../../rules/costInput';
import {
  createRenewalEdit,
  MAX_RENEWAL_YEAR_COUNT,
} from '../../../../rules/domainEdits';
import { isRenewalDisabled } from '../../../../rules/expiry';
import type { Domain } from '../../../../types/domain';
import { formatCount } from '../../../../utils/formatNumber';
import { addYears } from '../../../../utils/isoDate';
import { describeDomains } from '../../describeDomains';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { ExpiryChange } from './ExpiryChange';

interface Props {
  domains: Domain[];
}

const resolver = zodResolver(z.object({ renewalCost: costInputSchema }));

export const RenewSheet: FC<Props> = ({ domains }) => {
  const { closeOverlay } = useCurrentOverlay();
  const applyEdit = useUndoableEdit();
  const [yearCount, setYearCount] = useState(1);
  // Several domains differ in cost and currency, so only a single one takes a new cost.
  const singleDomain = domains.length === 1 ? domains[0] : undefined;
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: {
      renewalCost: formatCostInput(singleDomain?.renewalCost ?? null),
    },
  });
  const subject = describeDomains(domains);

  const disabledRenewalCount = domains.filter(isRenewalDisabled).length;

  const saveRenewal = handleSubmit(async ({ renewalCost }) => {
    const edit = createRenewalEdit(
      yearCount,
      singleDomain ? renewalCost : undefined,
    );
    if (
      await applyEdit(
        domains,
        edit,
        `Renewed ${subject} for ${formatCount(yearCount, 'year')}`,
      )
    ) {
      closeOverlay();
    }
  });

  return (
    <BottomSheet
      title="Mark as renewed"
      subtitle={subject}
      footer={<AsyncButton label="Save" onPress={saveRenewal} />}
    >
      {singleDomain && (
        <ExpiryChange
          currentExpiry={singleDomain.expiryDate}
          newExpiry={addYears(singleDomain.expiryDate, yearCount)}
        />
      )}
      <Stepper
        label="Renewed for"
        unit="year"
        value={yearCount}
        maxValue={MAX_RENEWAL_YEAR_COUNT}
        onChange={setYearCount}
      />
      {singleDomain && (
        <FormTextField
          control={control}
          name="renewalCost"
          label="Renewal cost"
          placeholder="Not set"
          unit={singleDomain.currency}
          keyboardType="decimal-pad"
          returnKeyType="done"
        />
      )}
      {disabledRenewalCount > 0 && (
        <Banner
          icon="information-circle"
          accent="amber"
          message={`This turns Plan to renew back on for ${formatCount(disabledRenewalCount, 'domain')} that you were letting expire.`}
        />
      )}
      <AppText variant="secondary" color="textSecondary">
        {singleDomain
          ? `This updates your record. It doesn’t renew the domain at ${singleDomain.registrar ?? 'your registrar'}.`
          : 'Each expiry date moves on from its current one. This updates your records. It doesn’t renew the domains at your registrar.'}
      </AppText>
    </BottomSheet>
  );
};
