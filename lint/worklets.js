// On a phone a worklet runs on the UI thread, with copies of what it names taken at the line that declares it.
// So it cannot use anything declared below it, nor call ordinary code. Browsers and Node have one thread and
// hide both faults, which is why they are looked for here.
import { readFileSync } from 'node:fs';
import path from 'node:path';

const WORKLET_PACKAGES = [
  '@shopify/react-native-skia',
  '@tarazu/domain/format',
  'react-native-reanimated',
  'react-native-worklets',
];
/** The Babel plugin makes worklets of the functions passed to these. */
const WORKLET_TAKERS = /^(scheduleOnUI|useAnimated(Reaction|Style|Props)|useDerivedValue|useFrameCallback)$/;

const isFunction = (node) => /Function(Declaration|Expression)$/.test(node?.type);
const saysWorklet = (block) => Array.isArray(block.body) && block.body.some((line) => line.directive === 'worklet');
const contains = (outer, inner) => outer.range[0] <= inner.range[0] && inner.range[1] <= outer.range[1];

function exportsWorklet(file, name) {
  const source = readFileSync(file, 'utf8');
  return /^'worklet';$/m.test(source) || new RegExp(`function ${name}\\([^;]*\\{\\s*'worklet';`).test(source);
}

const runsOnUiThread = {
  meta: {
    type: 'problem',
    messages: {
      declaredBelow: '"{{name}}" must be declared above the worklet that uses it, or it is undefined on a phone.',
      notWorklet: '"{{name}}" is not a worklet, so calling it here crashes a phone. Mark it, or use scheduleOnRN.',
      inDefault: '"{{name}}" is not copied until the worklet\'s body starts, so it cannot be a default value.',
    },
  },
  create(context) {
    const { sourceCode } = context;

    /** The outermost worklet that is, or holds, this node. */
    function workletAround(node) {
      const functions = [...sourceCode.getAncestors(node), node].filter(isFunction);
      if (saysWorklet(sourceCode.ast)) return functions[0];
      return functions.find((each) => saysWorklet(each.body) || WORKLET_TAKERS.test(each.parent.callee?.name));
    }

    function isCallable({ type, node, parent }) {
      if (type === 'Parameter') return false;
      if (type !== 'ImportBinding') return isFunction(node.init ?? node) && Boolean(workletAround(node.init ?? node));
      const from = parent.source.value;
      if (!from.startsWith('.')) return WORKLET_PACKAGES.includes(from);
      return exportsWorklet(path.resolve(path.dirname(context.filename), `${from}.ts`), node.imported?.name);
    }

    function faultOf({ identifier, resolved, isValueReference }) {
      const worklet = workletAround(identifier);
      const definition = resolved?.defs[0];
      if (!worklet || !definition || isValueReference === false || contains(worklet, definition.name)) return null;
      if (definition.name.range[0] > worklet.range[1]) return 'declaredBelow';
      if (!contains(worklet.body, identifier)) return 'inDefault';

      const { parent } = identifier;
      const isLibraryMethod =
        parent.object === identifier &&
        parent.parent.callee === parent &&
        /^[^.]/.test(definition.parent?.source?.value ?? '');
      const isCalled = parent.callee === identifier || definition.type === 'FunctionName' || isLibraryMethod;
      return isCalled && !isCallable(definition) ? 'notWorklet' : null;
    }

    return {
      'Program:exit'() {
        for (const reference of sourceCode.scopeManager.scopes.flatMap((scope) => scope.references)) {
          const messageId = faultOf(reference);
          const node = reference.identifier;
          if (messageId) context.report({ node, messageId, data: { name: node.name } });
        }
      },
    };
  },
};

export const workletRules = {
  files: ['packages/chart/src/**/*.{ts,tsx}', 'packages/domain/src/format/*.ts'],
  plugins: { worklets: { rules: { 'runs-on-ui-thread': runsOnUiThread } } },
  rules: { 'worklets/runs-on-ui-thread': 'error' },
};
