import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services.js';
import {
    launchApp,
    openDeparture,
    openMenuItem,
    pressControl,
    relaunchApp,
} from '../support/app.js';

test('deletes an alert', async () => {
    const services = await launchApp();
    await openDeparture();
    await pressControl('Alert me on delay');
    await relaunchApp(services);
    await openMenuItem('Alerts');

    await pressControl('Delete, U8 to Wittenau');

    expect(screen.getByText(/^No alerts/)).toBeOnTheScreen();
});

test('changes the threshold from its default of 3 minutes', async () => {
    await launchApp();
    await openMenuItem('Alerts');
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('3 minutes');

    await pressControl('10 minutes', 'radio');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('10 minutes');
});

test('links to the system settings if permission is denied', async () => {
    const services = createFakeServices();
    services.notifications.permission = 'denied';
    await launchApp({ services });
    await openMenuItem('Alerts');

    await pressControl('Open iOS Settings');

    expect(services.device.settingsOpenCount).toBe(1);
});
