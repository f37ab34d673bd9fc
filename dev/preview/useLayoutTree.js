import { useEffect, useState } from 'react';

import { postToDevServer } from './devServerClient.js';

/** Returns the node tree of a compiled layout, which the dev server evaluates, or null. */
export function useLayoutTree(name, props, environment) {
    const [tree, setTree] = useState(null);
    const inputJson = JSON.stringify({ name, props, environment });

    useEffect(() => {
        let isCurrent = true;
        postToDevServer('/render', JSON.parse(inputJson)).then(
            (result) => isCurrent && setTree(result),
            console.warn,
        );
        return () => {
            isCurrent = false;
        };
    }, [inputJson]);

    return tree;
}
