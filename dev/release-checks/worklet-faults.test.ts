import { listAppWorkletCodes, listPlainFunctionCalls, listUnboundNames } from './worklet-faults';

const CALLER_CODE = 'function usePanTs1(x){const{clamp}=this.__closure;return clamp(x);}';

const buildBundle = (...codes) => codes.map((code) => `var _worklet_1_init_data = { code: "${code}" };`).join('\n');
const buildWorklet = (code, closure) => ({ __initData: { code }, __closure: closure });

test('the worklets of libraries are not listed', () => {
  const bundle = buildBundle(CALLER_CODE, 'function withTiming_reactNativeReanimated_timingTs1(){}');

  expect(listAppWorkletCodes(bundle)).toEqual([CALLER_CODE]);
});

test('a name that the plugin did not capture is unbound', () => {
  expect(listUnboundNames('function usePanTs1(x){return Math.abs(x+MARGIN);}')).toEqual(['usePanTs1 uses MARGIN']);
});

test('a captured name is unbound in a default parameter', () => {
  const code = 'function usePanTs1(x=MARGIN){const{MARGIN}=this.__closure;return x;}';

  expect(listUnboundNames(code)).toEqual(['usePanTs1 uses MARGIN']);
});

test.each([
  ['a plain function', () => 0, ['usePanTs1 calls clamp']],
  ['a worklet', Object.assign(() => 0, { __workletHash: 1 }), []],
])('a created worklet that captured %s', (_kind, clamp, expectedFaults) => {
  const faults = listPlainFunctionCalls(buildBundle(CALLER_CODE), [buildWorklet(CALLER_CODE, { clamp })]);

  expect(faults).toEqual(expectedFaults);
});

test('a call to a plain method of a captured object is a fault', () => {
  const code = 'function usePanTs1(x){const{scale}=this.__closure;return scale.getDay(x);}';

  const faults = listPlainFunctionCalls(buildBundle(code), [buildWorklet(code, { scale: { getDay: () => 0 } })]);

  expect(faults).toEqual(['usePanTs1 calls scale.getDay']);
});

test.each([
  ['no worklet', [], ['usePanTs1 calls clamp']],
  ['a worklet', ['function clamp_clampTs1(){}'], []],
])('an uncreated worklet whose callee has the name of %s', (_kind, otherCodes, expectedFaults) => {
  expect(listPlainFunctionCalls(buildBundle(CALLER_CODE, ...otherCodes), [])).toEqual(expectedFaults);
});
