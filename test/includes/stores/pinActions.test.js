import { array, assert, constantFrom, integer, nat, property, tuple } from 'fast-check';

import { insertPin, movePin, removePin } from '../../../includes/stores/pinActions.js';
import { getUserData, listBusiestStopIds, pinStops, resetStores } from '../../support/stores.js';

const STOP_IDS = listBusiestStopIds(25);

function applyOperations(operations) {
    const removedPins = [];
    const handlers = {
        pin: (index) => pinStops([STOP_IDS[index]]),
        reorder: movePin,
        delete: (index) =>
            getUserData()
                .pins.slice(index, index + 1)
                .forEach((pin) => {
                    removedPins.push(pin);
                    removePin(pin.id);
                }),
        undo: () => removedPins.splice(-1).forEach(insertPin),
    };
    operations.forEach(([name, index, targetIndex]) => handlers[name](index, targetIndex));
}

test('any sequence of operations keeps at most 20 distinct pins at positions 0 to n - 1', () => {
    const operation = tuple(
        constantFrom('pin', 'reorder', 'delete', 'undo'),
        nat(24),
        integer({ min: -1, max: 24 }),
    );
    assert(
        property(nat(20), array(operation, { size: 'medium' }), (initialCount, operations) => {
            resetStores();
            pinStops(STOP_IDS.slice(0, initialCount));

            applyOperations(operations);

            const { pins } = getUserData();
            expect(pins.map(({ position }) => position)).toEqual([...pins.keys()]);
            expect(new Set(pins.map(({ stopId }) => stopId)).size).toBe(pins.length);
            expect(pins.length).toBeLessThanOrEqual(20);
        }),
    );
});
