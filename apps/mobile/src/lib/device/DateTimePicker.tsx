import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet } from '../../components/ui';
import { useDateFormatter } from '../format/useDateFormatter';
import type { DateTimePickerProps } from '../services/dateTimePicker';

function AndroidDialogPicker(props: DateTimePickerProps) {
  const { uses24HourClock } = useDateFormatter();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: props.initialValue,
      maximumDate: props.maximumDate,
      is24Hour: uses24HourClock,
      onValueChange: (_event, value) => props.onConfirm(value),
      onDismiss: props.onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosSheetPicker(props: DateTimePickerProps) {
  const [value, setValue] = useState(props.initialValue);
  return (
    <Sheet title={props.title} onClose={props.onCancel} isContentDraggable={false}>
      <NativeDateTimePicker
        mode={props.mode}
        display="spinner"
        themeVariant="dark"
        value={value}
        maximumDate={props.maximumDate}
        onValueChange={(_event, nextValue) => setValue(nextValue)}
        style={styles.spinner}
      />
      <Button label="Done" onPress={() => props.onConfirm(value)} />
    </Sheet>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidDialogPicker : IosSheetPicker;

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
