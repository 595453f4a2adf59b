import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { FC } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type {
  DateTimePicker,
  InlinePickerProps,
  PickerMode,
} from '../dateTimePicker';

const openDialog = (mode: PickerMode, value: Date): Promise<Date | null> =>
  new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });

const InlinePicker: FC<InlinePickerProps> = ({
  mode,
  value,
  accentColor,
  onChange,
}) => (
  <NativePicker
    mode={mode}
    display={mode === 'date' ? 'inline' : 'spinner'}
    value={value}
    accentColor={accentColor}
    onValueChange={(_event, date) => onChange(date)}
    style={styles.picker}
  />
);

export const createDateTimePicker = (): DateTimePicker =>
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog }
    : { presentation: 'inline', Picker: InlinePicker };

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
