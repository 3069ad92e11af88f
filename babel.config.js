const isAppSource = (path) => !/node_modules|src[\\/]test[\\/]|\.test\.jsx?$/.test(path);

module.exports = (api) => {
  // A test fails on a component that React Compiler cannot compile. A build leaves it uncompiled.
  const panicThreshold = api.env('test') ? 'all_errors' : 'none';
  return {
    presets: [
      ['babel-preset-expo', { 'react-compiler': { sources: isAppSource, panicThreshold } }],
    ],
  };
};
