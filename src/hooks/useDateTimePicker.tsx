import { DateTimeSheet } from '../components/modals/DateTimeSheet';
import { useOverlays } from '../components/modals/overlayContext';
import type { PickerMode } from '../services/dateTimePicker';
import { useTheme } from '../theme/themes';
import { displayToast } from '../utils/toast';
import { useServices } from './useServices';

interface PickerRequest {
  mode: PickerMode;
  title: string;
  initialValue: Date;
  onPick: (value: Date) => void;
}

export const useDateTimePicker = (): ((
  request: PickerRequest,
) => Promise<void>) => {
  const { colors } = useTheme();
  const { dateTimePicker } = useServices();
  const { openOverlay } = useOverlays();

  return async ({ mode, ...request }) => {
    if (dateTimePicker.presentation === 'inline') {
      const { Picker } = dateTimePicker;
      openOverlay(
        <DateTimeSheet
          {...request}
          renderPicker={(value, onChange) => (
            <Picker
              mode={mode}
              value={value}
              accentColor={colors.primary}
              onChange={onChange}
            />
          )}
        />,
      );
      return;
    }
    const value = await dateTimePicker
      .openDialog(mode, request.initialValue)
      .catch(() =>
        displayToast({
          kind: 'error',
          message: `Couldn’t open the ${mode} picker`,
        }),
      );
    if (value) {
      request.onPick(value);
    }
  };
};
