import { screen } from '@testing-library/react-native';

import { buildRow, getInstant } from '../fixtures/vbb.js';
import {
    advanceTime,
    launchApp,
    listRowLabels,
    openMenuItem,
    pressControl,
    pullToRefresh,
    swipeBack,
} from '../support/app.js';
import { getBoard } from '../support/headless.js';

test('6. a delay of 240 s shows "+4 min"', async () => {
    const { departuresSource } = await launchApp();

    departuresSource.rows = [buildRow({ rtTime: '12:09:00' })];
    await pullToRefresh();

    expect(screen.getByText('+4 min')).toBeOnTheScreen();
    expect(getBoard().departures[0]).toMatchObject({
        scheduledTime: getInstant('12:05'),
        predictedTime: getInstant('12:09'),
    });
});

test('8. a cancelled trip is labelled and struck through', async () => {
    await launchApp({ rows: [buildRow({ cancelled: true })] });

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
    expect(screen.getByText('Wittenau')).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('9. a pull while offline shows the last update time and keeps the departures', async () => {
    const { departuresSource } = await launchApp();
    departuresSource.failure = 'offline';
    await advanceTime(20_000);

    await pullToRefresh();

    expect(screen.getByText('Offline – updated 12:00')).toBeOnTheScreen();
    expect(listRowLabels()).toEqual(['U8 to Wittenau, 4 minutes, on time']);
});

test('12. in Turkish, Stops has Turkish labels and Berlin times', async () => {
    await launchApp({ rows: [buildRow({ rtTime: '12:07:00', track: '2' })] });

    await openMenuItem('Settings');
    await pressControl('Türkçe', 'radio');
    await swipeBack();

    expect(
        screen.getByLabelText('U8, Wittenau yönü, 6 dakika, 2 dakika gecikmeli'),
    ).toHaveTextContent('U8Wittenau12:0512:07+2 dkPeron 26dk');
    expect(screen.getByRole('button', { name: 'Durak ekle' })).toBeOnTheScreen();
    expect(screen.getByText('Otobüs')).toBeOnTheScreen();
});
