import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A dialog that is open while it is mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
