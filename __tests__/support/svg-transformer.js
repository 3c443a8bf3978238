module.exports = {
  process: () => ({code: "module.exports = 'SvgAsset';"}),
};
