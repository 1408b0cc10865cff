module.exports = {
  // zustand's ES module build reads import.meta, which a Metro bundle does not have.
  presets: [[require.resolve('babel-preset-expo'), { unstable_transformImportMeta: true }]],
};
