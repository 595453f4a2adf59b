import type { FC } from 'react';
import { CurrencySheet } from '../modals/CurrencySheet';
import { useOverlays } from '../modals/overlayContext';
import { SelectField } from './SelectField';

interface Props {
  value: string;
  onChange: (currency: string) => void;
}

export const CurrencyField: FC<Props> = ({ value, onChange }) => {
  const { openOverlay } = useOverlays();
  return (
    <SelectField
      label="Currency"
      value={value}
      onPress={() =>
        openOverlay(<CurrencySheet value={value} onSelect={onChange} />)
      }
    />
  );
};
