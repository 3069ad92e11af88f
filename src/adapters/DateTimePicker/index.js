import { Platform } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

/**
 * The system's date or time picker, open for as long as it is mounted. Props: `mode` ('date' or
 * 'time'), `value`, `minimumDate`, `maximumDate`, `onConfirm(date)` and `onCancel()`.
 */
export const DateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
