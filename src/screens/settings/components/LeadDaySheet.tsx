import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { FormTextField } from '../../../components/forms/FormTextField';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { useCurrentOverlay } from '../../../components/modals/overlayContext';
import { AsyncButton } from '../../../components/ui/AsyncButton';
import { leadDaySchema } from '../../../rules/settings';
import { useChangeSettings } from '../hooks/useChangeSettings';

const resolver = zodResolver(
  z.object({ dayCount: z.string().transform(Number).pipe(leadDaySchema) }),
);

export const LeadDaySheet: FC = () => {
  const { closeOverlay } = useCurrentOverlay();
  const changeSettings = useChangeSettings();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { dayCount: '' },
  });

  const addLeadDay = handleSubmit(async ({ dayCount }) => {
    if (
      await changeSettings(({ leadDays }) => ({
        leadDays: [...leadDays, dayCount],
      }))
    ) {
      closeOverlay();
    }
  });

  return (
    <BottomSheet
      title="Add a reminder"
      footer={<AsyncButton label="Add" onPress={addLeadDay} />}
    >
      <FormTextField
        control={control}
        name="dayCount"
        label="Days before expiry"
        placeholder="1 to 365"
        keyboardType="number-pad"
        returnKeyType="done"
        onSubmitEditing={() => addLeadDay()}
      />
    </BottomSheet>
  );
};
