import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { PhoneWallTimePicker as AndroidPicker } from './PhoneWallTimePicker.android';
import { PhoneWallTimePicker as IosPicker } from './PhoneWallTimePicker.ios';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const { open } = DateTimePickerAndroid;
const march = (day, hour, minute) => new Date(2026, 2, day, hour, minute);
const props = {
  label: 'Date and time',
  mode: 'datetime',
  value: '2026-03-09T08:15',
  lastDay: '2026-03-10',
  region: { firstWeekday: 1, uses24Hours: false },
  onChange: jest.fn(),
  onClose: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('the iPhone’s wheels', () => {
  beforeEach(() => void render(<IosPicker {...props} />));
  const wheels = () => screen.getByLabelText('Date and time');

  it('start at the entry’s time', () => {
    expect(wheels()).toHaveProp('value', march(9, 8, 15));
  });

  it('stop at the end of the last day', () => {
    expect(wheels()).toHaveProp('maximumDate', march(10, 23, 59));
  });

  it('report a turn', () => {
    fireEvent(wheels(), 'valueChange', {}, march(7, 19, 5));

    expect(props.onChange).toHaveBeenCalledWith('2026-03-07T19:05');
  });
});

describe('Android’s dialogs', () => {
  const pick = (date) => (dialog) => dialog.onValueChange({}, date);

  async function answerInTurn(mode, ...answers) {
    for (const answer of answers) open.mockImplementationOnce(answer);
    render(<AndroidPicker {...props} mode={mode} />);
    await waitFor(() => expect(props.onClose).toHaveBeenCalled());
  }

  it('ask for the time on the day that was picked', async () => {
    await answerInTurn('datetime', pick(march(7, 8, 15)), ({ value, onValueChange }) =>
      onValueChange({}, march(value.getDate(), 19, 5)),
    );

    expect(props.onChange.mock.calls).toEqual([['2026-03-07T19:05']]);
  });

  it('ask for no time where only a day is wanted', async () => {
    await answerInTurn('date', pick(march(7, 8, 15)));

    expect(props.onChange.mock.calls).toEqual([['2026-03-07T08:15']]);
  });

  it('change nothing when the second is cancelled', async () => {
    await answerInTurn('datetime', pick(march(7, 8, 15)), (dialog) => dialog.onDismiss());

    expect(props.onChange).not.toHaveBeenCalled();
  });

  it('close, and change nothing, when one cannot be shown', async () => {
    await answerInTurn('datetime', (dialog) => dialog.onError(new Error('No activity')));

    expect(props.onChange).not.toHaveBeenCalled();
  });
});
