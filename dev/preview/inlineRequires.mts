import { type NodePath, template, transformAsync, types } from '@babel/core';
import type { Plugin } from 'vite';

/** Turns `import { x } from './m'` into a `require('./m')` at the first use of `x`. */
function inlineImport(declaration: NodePath<types.ImportDeclaration>): void {
  const { source, specifiers } = declaration.node;
  const namedImports = specifiers.filter(specifier => types.isImportSpecifier(specifier));
  if (!source.value.startsWith('.') || namedImports.length === 0 || namedImports.length < specifiers.length) {
    return;
  }
  const moduleName = declaration.scope.generateUid('module');
  for (const { imported, local } of namedImports) {
    for (const reference of declaration.scope.getBinding(local.name)!.referencePaths) {
      reference.replaceWith(template.expression.ast`(${moduleName} ??= require(${source})).${imported}`);
    }
  }
  declaration.replaceWith(template.statement.ast`var ${moduleName};`);
}

/** Evaluates each of the app's modules at its first use, as Metro's `inlineRequires` does on the phone. */
export const inlineRequiresPlugin: Plugin = {
  name: 'inline-requires',
  apply: 'build',
  enforce: 'post',
  transform: {
    filter: { id: { include: /\/src\/.*\.tsx?$/, exclude: /node_modules/ } },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        plugins: [{ visitor: { ImportDeclaration: inlineImport } }],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};
