import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { createI18n } from '../../i18n/createI18n';
import { I18nContext } from '../../i18n/useTranslation';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date(2027, 0, 15);
const props = {
  mode: 'date',
  value: new Date(2027, 0, 9),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  test('confirms the date chosen in the dialog', () => {
    render(<AndroidDateTimePicker {...props} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, SELECTED_DATE);

    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test('does not reopen the dialog when the parent renders again', () => {
    render(<AndroidDateTimePicker {...props} />);

    screen.rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(<AndroidDateTimePicker {...props} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  function selectDate() {
    render(
      <I18nContext value={createI18n('en')}>
        <IosDateTimePicker {...props} />
      </I18nContext>,
    );
    fireEvent(screen.UNSAFE_getByType('NativeDateTimePicker'), 'valueChange', {}, SELECTED_DATE);
  }

  test('Done confirms the selected date', () => {
    selectDate();

    fireEvent.press(screen.getByRole('button', { name: /done/i }));

    expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  test('Cancel discards the selected date', () => {
    selectDate();

    fireEvent.press(screen.getByRole('button', { name: /cancel/i }));

    expect(props.onCancel).toHaveBeenCalled();
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
