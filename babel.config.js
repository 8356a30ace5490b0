module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Metro handles `import()` itself, and Jest cannot run it without experimental flags.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
