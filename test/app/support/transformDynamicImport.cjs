/** A Babel plugin that turns `import()` into `require()`: Metro implements it, and Jest does not. */
module.exports = function transformDynamicImport({ template }) {
  return {
    visitor: {
      Import({ parentPath: call }) {
        const [specifier] = call.node.arguments;
        call.replaceWith(
          template.expression.ast`Promise.resolve().then(() => require(${specifier}))`,
        );
      },
    },
  };
};
