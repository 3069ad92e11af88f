const isAppSource = (path) => !/node_modules|src[\\/]test[\\/]|\.test\.jsx?$/.test(path);

module.exports = {
  presets: [
    [
      'babel-preset-expo',
      // A component that React Compiler cannot compile fails the build.
      { 'react-compiler': { sources: isAppSource, panicThreshold: 'all_errors' } },
    ],
  ],
};
