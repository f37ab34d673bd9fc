import { buildRow } from '../fixtures/vbb.js';
import { runScript } from '../support/scripts.js';

const FILE_ARGUMENTS = ['alex', '--file', 'board.json', '--timestamp'];

test('prints a saved response as of the given time', () => {
    const files = { 'board.json': JSON.stringify({ Departure: [buildRow({ rtTime: '12:08' })] }) };

    expect(
        runScript('check-feed.js', [...FILE_ARGUMENTS, '2027-01-07T11:00:10Z'], files),
    ).toMatchObject({
        status: 0,
        stdout: 'S+U Alexanderplatz at 12:00, updated 12:00\nU8 to Wittenau, 7 min, +3 min\n',
    });
});

test.each([
    [[...FILE_ARGUMENTS, '2027-01-07T11:00Z'], 'unknownStop: VBB returned SVC_LOC.'],
    [[...FILE_ARGUMENTS, '2027-01-07T11:00'], 'is not an ISO time with an offset'],
    [['xqzzy'], 'No stop matches "xqzzy"'],
    [['alex'], 'Set EXPO_PUBLIC_VBB_ACCESS_ID'],
])('fails for %j and names the cause', (scriptArguments, expectedMessage) => {
    const result = runScript('check-feed.js', scriptArguments, {
        'board.json': '{"errorCode": "SVC_LOC"}',
    });

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedMessage) });
});
