const ICON_PACKAGE = '@mdi/js';

/** Replaces each imported icon with its path: Metro would otherwise bundle all 7,000 icons. */
function inlineIconPaths({ types }) {
  const iconPaths = require(ICON_PACKAGE);
  return {
    visitor: {
      ImportDeclaration(path) {
        if (path.node.source.value !== ICON_PACKAGE) return;
        const declarators = path.node.specifiers.map(({ local, imported }) =>
          types.variableDeclarator(local, types.stringLiteral(iconPaths[imported.name])),
        );
        path.replaceWith(types.variableDeclaration('const', declarators));
      },
    },
  };
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from', inlineIconPaths],
  env: {
    // Metro implements import() itself. Under Jest it must become require().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
