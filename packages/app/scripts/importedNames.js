const { parseSync, traverse } = require('@babel/core');

/** The values that a source takes from these libraries, as `{ library, name }`. Throws where it cannot tell. */
module.exports = function importedNames(filename, source, libraries) {
  const found = [];

  function refuse({ node }, library) {
    throw new Error(`${filename}:${node.loc.start.line}: import from ${library} by name, or use it as namespace.name`);
  }

  function namesOf(specifier, library) {
    if (specifier.node.importKind === 'type') return [];
    if (specifier.isImportSpecifier()) return [specifier.node.imported.name];
    if (specifier.isExportSpecifier()) return specifier.node.exportKind === 'type' ? [] : [specifier.node.local.name];
    if (!specifier.isImportNamespaceSpecifier()) refuse(specifier, library);
    const { referencePaths } = specifier.scope.getBinding(specifier.node.local.name);
    return referencePaths
      .filter((use) => !use.parentPath.isTSQualifiedName())
      .map((use) => (use.key === 'object' && !use.parent.computed ? use.parent.property.name : refuse(use, library)));
  }

  const plugins = filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'];
  traverse(parseSync(source, { filename, configFile: false, babelrc: false, parserOpts: { plugins } }), {
    StringLiteral({ node: { value: library }, parent, parentPath }) {
      if (!libraries.includes(library) || (parent.importKind ?? parent.exportKind) === 'type') return;
      if (!parent.specifiers?.length) refuse(parentPath, library);
      for (const specifier of parentPath.get('specifiers'))
        found.push(...namesOf(specifier, library).map((name) => ({ library, name })));
    },
  });
  return found;
};
