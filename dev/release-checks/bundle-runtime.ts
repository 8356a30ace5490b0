import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import vm from 'node:vm';

import { createFabricStub, type ViewNode } from './fabric-stub';
import type { Disk } from './file-system-stub';
import { createNativeGlobals, type NativeState, type Platform } from './native-globals';
import type { Worklet } from './worklet-faults';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../build/native-source');
const WAIT_TIMEOUT_MS = 20_000;
const FRAME_MS = 16;
const SURFACE_ID_STEP = 10;

export interface BundleRuntime {
  disk: Disk;
  /** The uncaught errors and `console.error` messages so far. */
  errors: string[];
  /** Every worklet that the bundle has created so far. */
  worklets: Worklet[];
  /** Starts the app's surface, as a new Android activity or an iOS launch does. */
  startSurface(launchUrl?: string): void;
  /** Unmounts the surface and keeps the runtime, as Android does when it destroys the activity. */
  stopSurface(): Promise<void>;
  /** Delivers `url` as the system does to an app that is already launched. */
  openUrl(url: string): void;
  /** Resolves when a view has an accessibility label or a text that matches. */
  waitForText(pattern: RegExp): Promise<void>;
  pressControl(labelPattern: RegExp): Promise<void>;
  /** Presses a tab, and resolves when it is selected. */
  selectTab(labelPattern: RegExp): Promise<void>;
  /** Cancels the bundle's timers. */
  dispose(): void;
}

export function readBundle(platform: Platform): string {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'));
  return readFileSync(path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle), 'utf8');
}

const getLabel = ({ props }: ViewNode): string => String(props.accessibilityLabel ?? '');
const getText = (node: ViewNode): string => String(node.props.text ?? getLabel(node));

/** Returns React Native's timer globals, which report what a callback throws to `onError`. */
function createTimers(onError: (error: unknown) => void): { globals: object; cancelAll(): void } {
  const timers = new Map<number, NodeJS.Timeout>();
  let isCancelled = false;

  function createScheduler(schedule: (callback: () => void, delayMs: number) => NodeJS.Timeout) {
    return (callback: (...parameters: unknown[]) => void, delayMs = 0, ...parameters: unknown[]): number => {
      function runCallback(): void {
        try {
          callback(...parameters);
        } catch (error) {
          onError(error);
        }
      }
      if (!isCancelled) timers.set(timers.size + 1, schedule(runCallback, delayMs));
      return timers.size;
    };
  }

  const scheduleTimeout = createScheduler(setTimeout);
  const cancelTimer = (timerId: number): void => clearTimeout(timers.get(timerId));
  return {
    globals: {
      setTimeout: scheduleTimeout,
      setInterval: createScheduler(setInterval),
      requestAnimationFrame: (callback: () => void) => scheduleTimeout(callback, FRAME_MS, performance.now()),
      clearTimeout: cancelTimer,
      clearInterval: cancelTimer,
      cancelAnimationFrame: cancelTimer,
    },
    cancelAll() {
      isCancelled = true;
      timers.forEach(clearTimeout);
    },
  };
}

/** The Babel plugin assigns `__initData` to each worklet last, which an inherited setter observes. */
function recordWorklets(context: vm.Context): Worklet[] {
  const worklets: Worklet[] = [];
  Object.defineProperty(vm.runInContext('Function.prototype', context), '__initData', {
    set(this: Worklet, value: unknown) {
      worklets.push(Object.defineProperty(this, '__initData', { value, enumerable: true, writable: true }));
    },
  });
  return worklets;
}

/** Evaluates an exported bundle in a new context, with stubs only for what native code provides. */
export function evaluateBundle(platform: Platform, bundle: string): BundleRuntime {
  const disk: Disk = { bytesByUri: new Map(), isFull: false };
  const state: NativeState = { launchUrl: null, recordedUrl: null, disk, errors: [] };
  const fabric = createFabricStub();
  const timers = createTimers((error) => state.errors.push(String(error)));
  const context = vm.createContext();
  Object.assign(context, timers.globals, createNativeGlobals(context, platform, state), {
    nativeFabricUIManager: fabric.uiManager,
    nativePerformanceNow: () => performance.now(),
    nativeLoggingHook: (message: string, level: number) => level > 2 && state.errors.push(message),
    // Hermes has these built in, and a V8 context does not.
    HermesInternal: { hasPromise: () => true },
    TextEncoder,
  });
  const worklets = recordWorklets(context);
  vm.runInContext(bundle, context, { filename: `${platform}.bundle.js` });
  let surfaceId = 1;

  async function waitForView(isMatch: (node: ViewNode) => boolean, pattern: RegExp): Promise<ViewNode> {
    const deadline = Date.now() + WAIT_TIMEOUT_MS;
    while (state.errors.length === 0 && Date.now() < deadline) {
      await sleep(FRAME_MS);
      fabric.dispatchMountEvents();
      const node = fabric.listViews().findLast(isMatch);
      if (node !== undefined) return node;
    }
    const texts = fabric.listViews().map(getText).filter(Boolean);
    throw new Error(`No view matches ${pattern}\nErrors: ${state.errors.join('\n')}\nTexts: ${texts.join(' | ')}`);
  }

  async function pressView(isMatch: (node: ViewNode) => boolean, pattern: RegExp): Promise<void> {
    fabric.dispatchEvent(await waitForView(isMatch, pattern), 'topClick');
  }

  return {
    disk,
    errors: state.errors,
    worklets,
    dispose: timers.cancelAll,
    startSurface(launchUrl) {
      state.launchUrl = launchUrl ?? null;
      state.recordedUrl = launchUrl ?? state.recordedUrl;
      surfaceId += SURFACE_ID_STEP;
      context.RN$AppRegistry.runApplication('main', { rootTag: surfaceId, initialProps: {}, fabric: true });
    },
    async stopSurface() {
      context.RN$stopSurface(surfaceId);
      while (fabric.listViews().length > 0) await sleep(FRAME_MS);
    },
    openUrl(url) {
      state.recordedUrl = url;
      context.__rctDeviceEventEmitter.emit('url', { url });
    },
    async waitForText(pattern) {
      await waitForView((node) => pattern.test(getText(node)), pattern);
    },
    pressControl: (labelPattern) => pressView((node) => labelPattern.test(getLabel(node)), labelPattern),
    async selectTab(labelPattern) {
      const isTab = (node: ViewNode): boolean => node.props.role === 'tab' && labelPattern.test(getLabel(node));
      await pressView(isTab, labelPattern);
      await waitForView((node) => isTab(node) && Object(node.props.accessibilityState).selected, labelPattern);
    },
  };
}
