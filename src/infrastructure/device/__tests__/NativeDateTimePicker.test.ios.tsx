import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeDateTimePicker } from '../NativeDateTimePicker';

describe('NativeDateTimePicker on iOS', () => {
  it("reports the value of the native picker's change event", () => {
    const onChange = jest.fn();
    render(
      <NativeDateTimePicker
        mode="date"
        value={new Date(0)}
        onChange={onChange}
        onClose={jest.fn()}
        onError={jest.fn()}
      />,
    );

    fireEvent(screen.root, 'change', { nativeEvent: { timestamp: 5 } });

    expect(onChange).toHaveBeenCalledWith(new Date(5));
  });
});
