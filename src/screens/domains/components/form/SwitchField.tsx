import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { SwitchRow } from '../../../../components/forms/SwitchRow';
import type { DomainFormControl } from '../../hooks/useDomainForm';

interface Props {
  control: DomainFormControl;
  name: 'autoRenew' | 'whoisPrivacy' | 'willRenew' | 'statusCheckEnabled';
  title: string;
  subtitle?: string;
}

export const SwitchField: FC<Props> = ({ control, name, ...rowProps }) => {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      {...rowProps}
      value={field.value === true}
      onChange={field.onChange}
    />
  );
};
