const isAppSource = (path) => !/node_modules|src[\\/]test[\\/]|\.test\.jsx?$/.test(path);

module.exports = (api) => {
  // A test fails on a component that React Compiler cannot compile. A build leaves it uncompiled.
  const panicThreshold = api.env('test') ? 'all_errors' : 'none';
  // A test loads only the modules that it runs.
  const lazyImports = api.env('test') ? () => true : null;
  return {
    presets: [
      [
        'babel-preset-expo',
        { lazyImports, 'react-compiler': { sources: isAppSource, panicThreshold } },
      ],
    ],
  };
};
