import dayjs from 'dayjs';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../src/components/forms/TextField';
import type { InlinePickerProps } from '../../src/services/dateTimePicker';
import { spacing } from '../../src/theme/spacing';
import { toIsoDate, toLocalInstant } from '../../src/utils/isoDate';

/** A text field in place of the system's date and time picker. */
export const FakePicker: FC<InlinePickerProps> = ({
  mode,
  value,
  onChange,
}) => {
  const format = mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm';
  const handleChangeText = (text: string): void => {
    const parsed =
      mode === 'date'
        ? toLocalInstant(text, '12:00')
        : toLocalInstant(toIsoDate(value), text);
    if (dayjs(parsed).format(format) === text) {
      onChange(parsed);
    }
  };

  return (
    <View style={styles.picker}>
      <TextField
        label={mode === 'date' ? 'Date' : 'Time'}
        hint={`Type it as ${format}. A phone shows its own picker here.`}
        defaultValue={dayjs(value).format(format)}
        onChangeText={handleChangeText}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'stretch', paddingHorizontal: spacing.xl },
});
