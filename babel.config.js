// Jest runs CommonJS, where import() is not available.
const importAsRequire = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const [source] = call.node.arguments;
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${source}))`);
    },
  },
});

module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Bundles only the Paper components in use.
    production: { plugins: ["react-native-paper/babel"] },
    test: { plugins: [importAsRequire] },
  },
};
