import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../../../test/user';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 1, 3);
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };

const getAndroidDialog = () => jest.mocked(DateTimePickerAndroid).open.mock.lastCall?.[0];
const getIosSpinner = () => jest.mocked(NativeDateTimePicker).mock.lastCall?.[0];

const nativePicker =
  Platform.OS === 'android'
    ? {
        confirmDate: async () => getAndroidDialog()?.onValueChange?.(CHANGE_EVENT, PICKED_DATE),
        dismissPicker: async () => getAndroidDialog()?.onDismiss?.(),
      }
    : {
        confirmDate: async () => {
          await act(async () => getIosSpinner()?.onValueChange?.(CHANGE_EVENT, PICKED_DATE));
          await pressButton('Done');
        },
        dismissPicker: () => pressButton('Close'),
      };

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DateTimePicker mode="date" title="From" initialValue={new Date()} {...callbacks} />);
  return callbacks;
}

it('confirms the picked date', async () => {
  const { onConfirm } = renderPicker();

  await nativePicker.confirmDate();

  expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
});

it('reports a dismissal', async () => {
  const { onCancel } = renderPicker();

  await nativePicker.dismissPicker();

  expect(onCancel).toHaveBeenCalledTimes(1);
});
