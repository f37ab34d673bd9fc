import { parseRow } from '../../fixtures/vbb.js';

test.each([
    ['with', '2027-01-08'],
    ['without', undefined],
])('computes a delay across midnight %s rtDate', (_, rtDate) => {
    expect(parseRow({ time: '23:55:00', rtTime: '00:05:00', rtDate }).delaySec).toBe(600);
});

test('computes early running across midnight without rtDate', () => {
    expect(parseRow({ time: '00:01:00', rtTime: '23:59:00' }).delaySec).toBe(-120);
});

test('reads 24:10:00 as 00:10 on the next day', () => {
    expect(parseRow({ time: '24:10:00' }).scheduledTime).toBe(Date.parse('2027-01-07T23:10Z'));
});

test('computes a delay across the skipped hour in March', () => {
    expect(parseRow({ date: '2027-03-28', time: '01:58:00', rtTime: '03:02:00' }).delaySec).toBe(
        240,
    );
});

test.each([
    ['00:50:00', '02:55', '02:03', '00:55', '01:03'],
    ['00:50:40', '02:50', '02:50', '00:50', '00:50'],
    ['01:01:00', '02:55', '02:03', '00:55', '01:03'],
    ['01:10:00', '02:20', '02:22', '01:20', '01:22'],
    ['00:10:00', '02:20', '02:22', '00:20', '00:22'],
])(
    'in the repeated hour from %sZ, resolves %s and %s to %sZ and %sZ',
    (from, time, rtTime, scheduled, predicted) => {
        const parseUtc = (clockTime) => Date.parse(`2027-10-31T${clockTime}Z`);

        expect(parseRow({ date: '2027-10-31', time, rtTime }, parseUtc(from))).toMatchObject({
            scheduledTime: parseUtc(scheduled),
            predictedTime: parseUtc(predicted),
        });
    },
);
