module.exports = {
    presets: ['babel-preset-expo'],
    env: {
        // Bundles only the react-native-paper components that the app imports.
        production: { plugins: ['react-native-paper/babel'] },
    },
};
