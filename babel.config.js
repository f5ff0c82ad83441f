module.exports = (api) => {
    // Metro enables React Compiler from app.config.ts; Jest needs the plugin listed here.
    const reactCompilerPlugin = [
        'babel-plugin-react-compiler',
        {
            sources: (filename) =>
                !/node_modules|(\.test\.tsx?$)/.test(filename),
        },
    ]

    return {
        presets: ['babel-preset-expo'],
        plugins: api.env('test') ? [reactCompilerPlugin] : [],
        // Leaves the Paper components that the app does not import out of the bundle.
        env: { production: { plugins: ['react-native-paper/babel'] } },
    }
}
