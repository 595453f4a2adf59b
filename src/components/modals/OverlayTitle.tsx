import { useEffect } from 'react';
import type { FC } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../ui/AppText';

interface Props {
  title: string;
  align?: 'left' | 'center';
}

/** Announces itself, because the system announces only native modals. */
export const OverlayTitle: FC<Props> = ({ title, align }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <AppText role="heading" variant="header" align={align}>
      {title}
    </AppText>
  );
};
