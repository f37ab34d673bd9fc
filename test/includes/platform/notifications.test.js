import * as Notifications from 'expo-notifications';

import { notifications } from '../../../includes/platform/notifications.js';

jest.mock('expo-notifications', () => ({
    setNotificationHandler: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
}));

test('shows notifications while the app is open', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];

    expect(await handleNotification()).toMatchObject({
        shouldShowBanner: true,
        shouldShowList: true,
    });
});

test('delivers a notification at once, with its link', async () => {
    await notifications.showNotification({ title: 'A', body: 'B', url: 'kieztakt://departure' });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
        content: { title: 'A', body: 'B', sound: true, data: { url: 'kieztakt://departure' } },
        trigger: null,
    });
});

test('reports the tap that launched the app', () => {
    const content = { data: { url: 'kieztakt://departure' } };
    Notifications.getLastNotificationResponse.mockReturnValue({
        notification: { request: { content } },
    });
    const listener = jest.fn();

    notifications.addTapListener(listener);

    expect(listener).toHaveBeenCalledWith('kieztakt://departure');
});
