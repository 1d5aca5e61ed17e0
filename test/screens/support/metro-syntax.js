/** A Babel plugin for the two things that Metro understands and Jest doesn't. */
module.exports = ({ template: { expression } }) => ({
  visitor: {
    CallExpression(call) {
      const callee = call.get('callee');
      const [target] = call.node.arguments;
      if (callee.isImport()) {
        call.replaceWith(expression.ast`Promise.resolve().then(() => require(${target}))`);
      } else if (callee.matchesPattern('require.context')) {
        call.replaceWith(
          expression.ast`require('expo-router/build/testing-library/require-context-ponyfill')
            .default(require('node:path').join(__dirname, ${target}))`,
        );
      }
    },
  },
});
