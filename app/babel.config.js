const icons = require('@mdi/js');

/** Metro bundles whole modules, and @mdi/js holds 7,000 icons. This writes in only the ones imported. */
function inlineIcons({ template, types }) {
  return {
    visitor: {
      ImportDeclaration(path) {
        if (path.node.source.value !== '@mdi/js') return;
        const constants = path.node.specifiers.map(
          ({ imported, local }) =>
            template.statement
              .ast`const ${types.identifier(local.name)} = ${types.stringLiteral(icons[imported.name])};`,
        );
        for (const { local } of path.node.specifiers) path.scope.removeBinding(local.name);
        for (const constant of path.replaceWithMultiple(constants)) path.scope.registerDeclaration(constant);
      },
    },
  };
}

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [inlineIcons, 'react-native-paper/babel'],
};
