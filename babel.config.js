/** PDF.js reads `import.meta` in its image decoders, and the Hermes compiler rejects that syntax. */
function replaceImportMeta({ types }) {
  return {
    visitor: {
      MetaProperty(path) {
        if (path.node.meta.name === 'import') path.replaceWith(types.objectExpression([]));
      },
    },
  };
}

/** Jest runs CommonJS, where `import()` is unavailable. Metro and Vite implement it themselves. */
function replaceDynamicImport({ template }) {
  return {
    visitor: {
      Import({ parentPath: call }) {
        const [specifier] = call.node.arguments;
        call.replaceWith(
          template.expression.ast`Promise.resolve().then(() => require(${specifier}))`
        );
      },
    },
  };
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // PDF.js uses `static {}` blocks, which the preset does not transform either.
    '@babel/plugin-transform-class-static-block',
    replaceImportMeta,
    // The worklets plugin must be listed last.
    'react-native-worklets/plugin',
  ],
  env: { test: { plugins: [replaceDynamicImport] } },
};
