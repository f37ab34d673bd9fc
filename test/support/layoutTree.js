import { readdirSync, readFileSync } from 'node:fs';

function readSwiftSources(directory) {
    return readdirSync(directory, { recursive: true })
        .filter((path) => path.endsWith('.swift'))
        .map((path) => readFileSync(`${directory}/${path}`, 'utf8'))
        .join('\n');
}

const RENDERER_SOURCE = readFileSync(
    'node_modules/expo-widgets/ios/Widgets/ViewRenderer.swift',
    'utf8',
);
const MODIFIER_SOURCE = ['node_modules/@expo/ui/ios', 'node_modules/expo-widgets/ios']
    .map(readSwiftSources)
    .join('\n');

export function listNodes(node) {
    return node ? [node, ...[node.props.children].flat().flatMap(listNodes)] : [];
}

export function listModifiers(tree, type) {
    return listNodes(tree)
        .flatMap(({ props }) => props.modifiers ?? [])
        .filter((modifier) => type === undefined || modifier.$type === type);
}

/** Lists a tree's texts in order. A countdown is "<timer>", and a symbol is its name in <>. */
export function listVisibleTexts(tree) {
    return listNodes(tree).flatMap(({ type, props }) => {
        if (type === 'ImageView') {
            return `<${props.systemName}>`;
        }
        return type === 'TextView' ? (props.text ?? '<timer>') : [];
    });
}

/** Lists the node types and modifiers of a tree that the libraries' Swift code does not handle. */
export function listUnsupportedTypes(tree) {
    const nodeTypes = new Set(listNodes(tree).map(({ type }) => type));
    const modifierTypes = new Set(listModifiers(tree).map(({ $type }) => $type));
    return [
        ...[...nodeTypes].filter((type) => !RENDERER_SOURCE.includes(`case "${type}"`)),
        ...[...modifierTypes].filter((type) => !MODIFIER_SOURCE.includes(`register("${type}")`)),
    ];
}
