import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, getButton, pressButton, renderApp } from '~test/index';

const ADD = 'Add one ₹500 note';
const REMOVE = 'Remove one ₹500 note';

const getQuantity = () => Number(screen.getByLabelText('₹500 note quantity').props.value);

/** Sends a responder event, so that React Native's own press state machine runs. */
function sendTouchEvent(
  name: string,
  handler: 'onResponderGrant' | 'onResponderRelease' | 'onResponderTerminate',
) {
  const event = { persist: jest.fn(), currentTarget: { measure: jest.fn() }, nativeEvent: {} };
  act(() => void getButton(name).props[handler](event));
}

describe('steppers', () => {
  it('loses no tap that arrives before a render', async () => {
    await renderApp();
    const button = getButton(ADD);

    act(() => [1, 2, 3].forEach(() => fireEvent.press(button)));

    expect(getQuantity()).toBe(3);
  });

  it('subtracts one', async () => {
    await renderApp({ count: { quantities: { 'note-500': 3 } } });

    await pressButton(REMOVE);

    expect(getQuantity()).toBe(2);
  });

  it('plays a haptic for a step', async () => {
    const { haptics } = await renderApp();

    await pressButton(ADD);

    expect(haptics.playTick).toHaveBeenCalledTimes(1);
  });

  it.each(['onResponderRelease', 'onResponderTerminate'] as const)(
    'repeats while held, until %s',
    async (handler) => {
      await renderApp();
      sendTouchEvent(ADD, 'onResponderGrant');
      await advanceTime(1000);

      sendTouchEvent(ADD, handler);
      await advanceTime(1000);

      // One step at the 500 ms long press, then one every 90 ms.
      expect(getQuantity()).toBe(6);
    },
  );

  it.each([
    [ADD, 99_997, 99_999],
    [REMOVE, 2, 0],
  ])('stops and disables a held "%s" at the limit', async (name, initial, limit) => {
    await renderApp({ count: { quantities: { 'note-500': initial } } });

    sendTouchEvent(name, 'onResponderGrant');
    await advanceTime(2000);

    expect(getQuantity()).toBe(limit);
    expect(getButton(name)).toBeDisabled();
  });
});
