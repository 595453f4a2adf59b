import type { ComponentType } from 'react';

export type PickerMode = 'date' | 'time';

export interface InlinePickerProps {
  mode: PickerMode;
  value: Date;
  accentColor: string;
  onChange: (value: Date) => void;
}

/** Android has a system dialog. iOS has a view, which the app shows in a sheet. */
export type DateTimePicker =
  | {
      presentation: 'dialog';
      /** Resolves with null when the dialog is dismissed. */
      openDialog(mode: PickerMode, value: Date): Promise<Date | null>;
    }
  | { presentation: 'inline'; Picker: ComponentType<InlinePickerProps> };
