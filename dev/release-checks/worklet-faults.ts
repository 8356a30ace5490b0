import { parseSync, traverse, types, type NodePath } from '@babel/core';
import vm from 'node:vm';

export interface Worklet {
  __initData: { code: string };
  __closure: Record<string, unknown>;
}

/** What the UI runtime defines besides the ECMAScript built-ins. */
const UI_RUNTIME_GLOBALS = [
  'global',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setTimeout',
  'clearTimeout',
];
const BOUND_NAMES = new Set<string>([
  ...vm.runInNewContext('Object.getOwnPropertyNames(globalThis)'),
  ...UI_RUNTIME_GLOBALS,
]);

const getWorkletName = (code: string): string => code.slice('function '.length, code.indexOf('('));

/** The Babel plugin puts the package's name into the name of each worklet from node_modules. */
function isAppWorklet(code: string): boolean {
  return !/(^|_)(reactNative|[gG]orhom|expo)[A-Za-z]*_/.test(getWorkletName(code));
}

/** Returns the source that the UI runtime evaluates for each of the worklets in `bundle`. */
function listWorkletCodes(bundle: string): string[] {
  const literals = [...bundle.matchAll(/_init_data = \{\s*code: (".*")/g)];
  return literals.map(([, literal]): string => vm.runInThisContext(literal));
}

export function listAppWorkletCodes(bundle: string): string[] {
  return listWorkletCodes(bundle).filter(isAppWorklet);
}

function parseWorklet(code: string): types.File {
  return parseSync(`(${code})`, { configFile: false, babelrc: false })!;
}

/** Describes each name in `code` that is neither declared, captured nor a global of the UI runtime. */
export function listUnboundNames(code: string): string[] {
  const names = new Set<string>();
  traverse(parseWorklet(code), {
    Identifier(path: NodePath<types.Identifier>) {
      const { name } = path.node;
      // Unlike `hasBinding`, `getBinding` hides the body's captured names from a default parameter, as the engine does.
      if (!path.scope.getBinding(name) && !BOUND_NAMES.has(name) && path.isReferencedIdentifier()) names.add(name);
    },
  });
  return [...names].map((name) => `${getWorkletName(code)} uses ${name}`);
}

/** Returns ['a', 'b', 'c'] for `a.b.c`, and nothing for an expression that is not such a chain. */
function getPropertyPath(node: types.Node): string[] {
  if (types.isIdentifier(node)) return [node.name];
  const isMember = types.isMemberExpression(node) || types.isOptionalMemberExpression(node);
  if (!isMember || node.computed || !types.isIdentifier(node.property)) return [];
  const objectPath = getPropertyPath(node.object);
  return objectPath.length === 0 ? [] : [...objectPath, node.property.name];
}

function isPlainFunction(closure: Worklet['__closure'], propertyPath: string[]): boolean {
  let value: unknown = closure;
  for (const name of propertyPath) {
    // A shared value has methods of its own on the UI runtime.
    if (Object(value)._isReanimatedSharedValue) return false;
    value = Object(value)[name];
  }
  return typeof value === 'function' && !('__workletHash' in value) && !String(value).includes('[native code]');
}

function listCalleePaths(code: string): string[][] {
  const calleePaths: string[][] = [];
  types.traverseFast(parseWorklet(code), (node) => {
    if (types.isCallExpression(node) || types.isOptionalCallExpression(node))
      calleePaths.push(getPropertyPath(node.callee));
  });
  return calleePaths;
}

/**
 * Describes each call, in the app's worklets, to a captured function that exists only on the JavaScript thread.
 * A worklet among `createdWorklets` is checked against the values in its closure. Any other, such as one that exists
 * only during a drag, has no closure yet: each function that it calls must have the name of a known worklet.
 */
export function listPlainFunctionCalls(bundle: string, createdWorklets: Worklet[]): string[] {
  const closureEntries = createdWorklets.flatMap(({ __closure }) => Object.entries(__closure));
  const workletNames = new Set([
    ...listWorkletCodes(bundle).map((code) => getWorkletName(code).split('_')[0]),
    ...closureEntries.filter(([, value]) => '__workletHash' in Object(value)).map(([name]) => name),
  ]);

  return listAppWorkletCodes(bundle).flatMap((code) => {
    const instances = createdWorklets.filter(({ __initData }) => __initData.code === code);
    const capturedNames = /const\{([^}]*)\}=this\.__closure/.exec(code)?.[1].split(',') ?? [];
    const isFault = (calleePath: string[]): boolean =>
      instances.length > 0
        ? instances.some(({ __closure }) => isPlainFunction(__closure, calleePath))
        : calleePath.length === 1 && capturedNames.includes(calleePath[0]) && !workletNames.has(calleePath[0]);
    return listCalleePaths(code)
      .filter(isFault)
      .map((calleePath) => `${getWorkletName(code)} calls ${calleePath.join('.')}`);
  });
}
