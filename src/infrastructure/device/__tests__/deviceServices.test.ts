import { setStringAsync } from 'expo-clipboard';
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { createSqlJsDatabase } from '~test/support/sqlJsDatabase';

import { createDeviceServices } from '../../createDeviceServices';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics');
jest.mock('expo-localization');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const services = createDeviceServices();

describe('device services', () => {
  it('opens one uncached database connection', async () => {
    jest
      .mocked(openDatabaseAsync)
      .mockResolvedValue((await createSqlJsDatabase()).database as never);

    await Promise.all([services.database.open(), services.database.open()]);

    expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([
      ['ginti.db', { useNewConnection: true }],
    ]);
  });

  it('shares a PDF with its MIME type and UTI', async () => {
    await services.sharing.shareFile('file:///a.pdf', 'pdf');

    expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  it('writes text to the clipboard', async () => {
    await services.clipboard.copyText('₹500');

    expect(setStringAsync).toHaveBeenCalledWith('₹500');
  });

  it('plays only a haptic that needs no permission', () => {
    jest.mocked(performAndroidHapticsAsync).mockResolvedValue();
    jest.mocked(selectionAsync).mockResolvedValue();

    services.haptics.playTick();

    expect({
      android: jest.mocked(performAndroidHapticsAsync).mock.calls,
      ios: jest.mocked(selectionAsync).mock.calls,
    }).toEqual(
      Platform.OS === 'android'
        ? { android: [[AndroidHaptics.Clock_Tick]], ios: [] }
        : { android: [], ios: [[]] },
    );
  });

  it("reads the device's language and clock preference", () => {
    jest.mocked(getLocales).mockReturnValue([{ languageTag: 'ta-IN' }] as never);
    jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: true }] as never);

    expect(services.system.getDateLocale()).toEqual({
      languageTag: 'ta-IN',
      uses24HourClock: true,
    });
  });

  it('removes both keyboard listeners on unsubscribe', () => {
    const remove = jest.fn();
    jest.mocked(KeyboardEvents.addListener).mockReturnValue({ remove } as never);
    const unsubscribe = services.keyboard.subscribe(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(2);
  });
});
