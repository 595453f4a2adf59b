import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { SelectField } from '../../../../components/forms/SelectField';
import { useDateTimePicker } from '../../../../hooks/useDateTimePicker';
import { useAppSelector } from '../../../../state/hooks';
import { selectToday } from '../../../../state/selectors/domainSelectors';
import { formatDate } from '../../../../utils/formatDate';
import { addYears, toIsoDate, toLocalInstant } from '../../../../utils/isoDate';
import type { DomainFormControl } from '../../hooks/useDomainForm';

interface Props {
  control: DomainFormControl;
  name: 'registrationDate' | 'expiryDate';
  label: string;
}

export const DateField: FC<Props> = ({ control, name, label }) => {
  // The rule that compares the two dates reports its error on `registrationDate`.
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: 'registrationDate' },
  });
  const today = useAppSelector(selectToday);
  const openPicker = useDateTimePicker();
  const isExpiry = name === 'expiryDate';
  const suggestedDate = isExpiry ? addYears(today, 1) : today;

  const pickDate = (): void => {
    openPicker({
      mode: 'date',
      title: label,
      // Noon stays on the same calendar day whatever the daylight-saving offset.
      initialValue: toLocalInstant(field.value || suggestedDate, '12:00'),
      onPick: value => field.onChange(toIsoDate(value)),
    });
  };

  return (
    <SelectField
      label={label}
      isRequired={isExpiry}
      icon="calendar-outline"
      value={field.value ? formatDate(field.value) : null}
      error={fieldState.error?.message}
      onPress={pickDate}
      onClear={isExpiry ? undefined : () => field.onChange(null)}
    />
  );
};
