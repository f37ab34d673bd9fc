import { screen } from '@testing-library/react-native';

import { launchApp, searchFor } from '../support/app.js';

beforeEach(() => launchApp({ stopIds: [] }));

test('focuses a field that accepts at most 100 characters', async () => {
    await searchFor('');

    expect(screen.getByLabelText('Stop name').props).toMatchObject({
        autoFocus: true,
        maxLength: 100,
    });
});

test.each([
    ['a', 'Find your stop'],
    ['xqzzy', 'No stop found'],
])('answers %p with "%s"', async (query, expectedText) => {
    await searchFor(query);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("shows a result's municipality and modes", async () => {
    await searchFor('ostkreuz');

    expect(screen.getByRole('button', { name: /^S Ostkreuz/ })).toHaveTextContent(/Berlin.*S-Bahn/);
});
