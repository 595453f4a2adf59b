import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Accent } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { DialogFrame } from './DialogFrame';
import { useCurrentOverlay } from './overlayContext';
import { OverlayTitle } from './OverlayTitle';

interface Props {
  icon: IconName;
  /** 'danger' also marks the action as destructive. */
  accent: Accent;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  dismissLabel?: string;
  /** Swaps the buttons, so that a double tap cannot confirm two dialogs in a row. */
  isActionLast?: boolean;
}

/** A confirmation, or a message if it has no `action`. Show it with `openOverlay`. */
export const Dialog: FC<Props> = ({
  icon,
  accent,
  title,
  message,
  action,
  dismissLabel = action ? 'Cancel' : 'OK',
  isActionLast,
}) => {
  const { closeOverlay } = useCurrentOverlay();
  const handleConfirm = (): void => {
    closeOverlay();
    action?.onPress();
  };

  return (
    <DialogFrame
      label={title}
      footer={
        <View style={[styles.buttons, isActionLast && styles.reversed]}>
          {action && (
            <Button
              label={action.label}
              variant={accent === 'danger' ? 'danger' : 'primary'}
              onPress={handleConfirm}
            />
          )}
          <Button
            label={dismissLabel}
            variant="outlined"
            onPress={closeOverlay}
          />
        </View>
      }
    >
      <IconCircle icon={icon} accent={accent} size={56} />
      <OverlayTitle title={title} align="center" />
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </DialogFrame>
  );
};

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  reversed: { flexDirection: 'column-reverse' },
});
