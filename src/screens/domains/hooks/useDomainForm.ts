import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import type { Control, FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useRunChange } from '../../../hooks/useRunChange';
import { useServices } from '../../../hooks/useServices';
import { createFormValues, domainFormSchema } from '../../../rules/domainForm';
import type { DomainFormValues } from '../../../rules/domainForm';
import { lacksFutureReminder } from '../../../rules/reminders/reminderDays';
import { useAppSelector, useAppStore } from '../../../state/hooks';
import { selectDomain } from '../../../state/selectors/domainSelectors';
import { selectVisibleDomains } from '../../../state/selectors/listSelectors';
import { filterReplaced } from '../../../state/slices/listSlice';
import { saveDomain } from '../../../state/thunks/domainThunks';
import type { Domain, DomainFields } from '../../../types/domain';
import { displayToast } from '../../../utils/toast';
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

/** An invalid text field takes focus and scrolls into view. A date field cannot. */
const displayDateError = (errors: FieldErrors<DomainFormValues>): void => {
  if (!errors.name && (errors.expiryDate || errors.registrationDate)) {
    displayToast({
      kind: 'error',
      message: `Check the ${errors.expiryDate ? 'expiry' : 'registration'} date`,
    });
  }
};

export const useDomainForm = (domainId: string | undefined): DomainForm => {
  const store = useAppStore();
  const { clock } = useServices();
  const runChange = useRunChange();
  const storedDomain = useAppSelector(state =>
    domainId === undefined ? undefined : selectDomain(state, domainId),
  );
  const defaultCurrency = useAppSelector(
    state => state.settings.defaultCurrency,
  );
  const defaultValues = useMemo(
    () => createFormValues(storedDomain, defaultCurrency),
    [defaultCurrency, storedDomain],
  );
  // Undo or a renewal can change the record while the form is open. Unedited
  // fields follow it, so that Save does not write their old values back.
  const { control, formState, handleSubmit, setError } = useForm({
    resolver,
    defaultValues,
    values: storedDomain && defaultValues,
    resetOptions: { keepDirtyValues: true },
  });
  const closeForm = useDiscardPrompt(formState.isDirty);

  const createToast = (domain: Domain): ToastContent =>
    lacksFutureReminder(domain, store.getState().settings, clock.getNow())
      ? {
          kind: 'warning',
          message: `Saved ${domain.name}`,
          detail: 'No reminder is left before it expires.',
        }
      : { kind: 'success', message: `Saved ${domain.name}` };

  const saveFields = async (fields: DomainFields): Promise<void> => {
    const outcome = await runChange(saveDomain(fields, domainId), createToast);
    if (outcome?.kind === 'saved') {
      const isHidden = !selectVisibleDomains(store.getState()).includes(
        outcome.details,
      );
      if (domainId === undefined && isHidden) {
        store.dispatch(filterReplaced({}));
      }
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
    return handleSubmit(saveFields, displayDateError)();
  };

  return { control, submitForm };
};
