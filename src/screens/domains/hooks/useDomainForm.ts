import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useRunChange } from '../../../hooks/useRunChange';
import { useServices } from '../../../hooks/useServices';
import { createFormValues, domainFormSchema } from '../../../rules/domainForm';
import type { DomainFormValues } from '../../../rules/domainForm';
import { isTooLateForReminders } from '../../../rules/reminders/reminderDays';
import { useAppStore } from '../../../state/hooks';
import { selectDomain } from '../../../state/selectors/domainSelectors';
import { saveDomain } from '../../../state/thunks/domainThunks';
import type { Domain, DomainFields } from '../../../types/domain';
import type { ToastContent } from '../../../utils/toast';

export type DomainFormControl = Control<
  DomainFormValues,
  unknown,
  DomainFields
>;

interface DomainForm {
  control: DomainFormControl;
  submitForm: () => Promise<void>;
}

const resolver = zodResolver(domainFormSchema);

export const useDomainForm = (domainId: string | undefined): DomainForm => {
  const store = useAppStore();
  const { clock } = useServices();
  const runChange = useRunChange();
  const [defaultValues] = useState(() => {
    const state = store.getState();
    const domain =
      domainId === undefined ? undefined : selectDomain(state, domainId);
    return createFormValues(domain, state.settings.defaultCurrency);
  });
  const { control, formState, handleSubmit, setError } = useForm({
    resolver,
    defaultValues,
  });
  const closeForm = useDiscardPrompt(formState.isDirty);

  const createToast = (domain: Domain): ToastContent =>
    isTooLateForReminders(domain, store.getState().settings, clock.getNow())
      ? {
          kind: 'warning',
          message: `Saved ${domain.name}`,
          detail: 'No reminder is left before it expires.',
        }
      : { kind: 'success', message: `Saved ${domain.name}` };

  const saveFields = async (fields: DomainFields): Promise<void> => {
    const outcome = await runChange(saveDomain(fields, domainId), createToast);
    if (outcome?.kind === 'saved') {
      closeForm();
    } else if (outcome?.reason === 'duplicateName') {
      setError(
        'name',
        { message: 'Domain already exists' },
        { shouldFocus: true },
      );
    }
  };

  const submitForm = (): Promise<void> => {
    // The keyboard would cover a date field's error, or a toast.
    Keyboard.dismiss();
    return handleSubmit(saveFields)();
  };

  return { control, submitForm };
};
