module.exports = (api) => {
  // Jest does not compile the stylesheet, so it has no use for the NativeWind transform.
  if (api.env('test')) {
    return { presets: ['babel-preset-expo'] };
  }
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  };
};
