import type { FC } from 'react';
import { Icon } from './Icon';

interface Props {
  isChecked: boolean;
}

export const Checkmark: FC<Props> = ({ isChecked }) =>
  isChecked ? (
    <Icon name="checkmark-circle" size={28} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={28} />
  );
