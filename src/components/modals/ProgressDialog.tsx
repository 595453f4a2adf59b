import type { FC } from 'react';
import { AppText } from '../ui/AppText';
import { Spinner } from '../ui/Spinner';
import { DialogFrame } from './DialogFrame';

interface Props {
  label: string;
}

export const ProgressDialog: FC<Props> = ({ label }) => (
  <DialogFrame label={label}>
    <Spinner size={32} />
    <AppText variant="cardTitle" align="center">
      {label}
    </AppText>
  </DialogFrame>
);
