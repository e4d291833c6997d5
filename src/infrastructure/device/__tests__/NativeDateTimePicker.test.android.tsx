import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { NativeDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function createProps() {
  return { value: new Date(0), onChange: jest.fn(), onClose: jest.fn(), onError: jest.fn() };
}

describe('NativeDateTimePicker on Android', () => {
  beforeEach(() => openDialog.mockClear());

  it('does not reopen the dialog when its callbacks change', () => {
    render(<NativeDateTimePicker mode="date" {...createProps()} />);

    screen.rerender(<NativeDateTimePicker mode="date" {...createProps()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('reports the picked value and closes', () => {
    const props = createProps();
    render(<NativeDateTimePicker mode="time" {...props} />);

    openDialog.mock.lastCall![0].onValueChange!({} as never, new Date(5));

    expect(props.onChange).toHaveBeenCalledWith(new Date(5));
    expect(props.onClose).toHaveBeenCalled();
  });
});
