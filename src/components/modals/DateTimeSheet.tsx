import { useState } from 'react';
import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { Button } from '../ui/Button';
import { BottomSheet } from './BottomSheet';
import { useCurrentOverlay } from './overlayContext';

interface Props {
  title: string;
  initialValue: Date;
  renderPicker: (value: Date, onChange: (value: Date) => void) => ReactNode;
  onPick: (value: Date) => void;
}

/** Hosts a picker that reports only changes, so Done is what confirms the value. */
export const DateTimeSheet: FC<Props> = ({
  title,
  initialValue,
  renderPicker,
  onPick,
}) => {
  const { closeOverlay } = useCurrentOverlay();
  const [value, setValue] = useState(initialValue);
  const handleDone = (): void => {
    closeOverlay();
    onPick(value);
  };

  return (
    <BottomSheet
      title={title}
      footer={<Button label="Done" onPress={handleDone} />}
    >
      <View style={styles.picker}>{renderPicker(value, setValue)}</View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  // The system picker is 320 pt wide, the full width of the smallest phone.
  picker: { alignItems: 'center', marginHorizontal: -spacing.xl },
});
