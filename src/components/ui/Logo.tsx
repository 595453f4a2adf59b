import type { FC } from 'react';
import { Image } from 'react-native';
import logoSource from '../../assets/logo.png';

interface Props {
  size?: number;
}

export const Logo: FC<Props> = ({ size = 96 }) => (
  <Image
    aria-hidden
    source={logoSource}
    style={{ width: size, height: size }}
  />
);
