import { randomUUID } from 'node:crypto';
import vm from 'node:vm';

import { expo as appConfig } from '../../app.json';
import { WINDOW } from './fabric-stub';
import { createFileSystemStub, type Disk } from './file-system-stub';

export type Platform = 'ios' | 'android';

/** What the operating system and the native libraries hold outside the JavaScript runtime. */
export interface NativeState {
  /** The URL of the intent that created the activity, or of the iOS launch. */
  launchUrl: string | null;
  /** expo-linking's record of the latest URL. */
  recordedUrl: string | null;
  disk: Disk;
  errors: string[];
}

const doNothing = (): void => {};

/** Returns `members`, with a function that returns `getResult()` for every other name. */
function createModule(members: object = {}, getResult: () => unknown = doNothing): object {
  return new Proxy(members, {
    get: (target, name) => (name in target || typeof name === 'symbol' ? Reflect.get(target, name) : getResult),
  });
}

const createConstantsModule = (constants: object, members: object = {}): object =>
  createModule({ getConstants: () => constants, ...members });

function createReactNativeModules(platform: Platform, state: NativeState): Record<string, object | null> {
  const linking = createModule({ getInitialURL: async () => state.launchUrl });
  const platformConstants = platform === 'ios' ? { osVersion: '27.0', interfaceIdiom: 'phone' } : { Version: 36 };
  return {
    PlatformConstants: createConstantsModule({
      ...platformConstants,
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    DeviceInfo: createConstantsModule({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    AppState: createConstantsModule({ initialAppState: 'active' }),
    SourceCode: createConstantsModule({ scriptURL: 'file:///app/main.jsbundle' }),
    Appearance: createModule({ getColorScheme: () => 'light' }),
    ExceptionsManager: createModule({ reportException: ({ message }: Error) => state.errors.push(message) }),
    NativeMicrotasksCxx: { queueMicrotask },
    IntentAndroid: linking,
    LinkingManager: linking,
    // These modules are optional.
    EXDevLauncher: null,
    BlobModule: null,
    NativePerformanceCxx: null,
  };
}

function createExpoGlobal(state: NativeState, fileSystem: object): object {
  class EventEmitter {
    addListener(): object {
      return { remove: doNothing };
    }
  }
  const createExpoModule = (members: object = {}): object =>
    createModule({ addListener: () => ({ remove: doNothing }), ...members }, async () => {});

  const modules = {
    FileSystem: fileSystem,
    ExponentConstants: { manifest: JSON.stringify(appConfig), executionEnvironment: 'bare' },
    ExpoLinking: createExpoModule({
      getLinkingURL: () => state.recordedUrl,
      clearInitialURL: () => (state.recordedUrl = null),
    }),
    ExpoLocalization: createExpoModule({
      getLocales: () => [{ languageTag: 'en-GB', currencyCode: 'GBP', decimalSeparator: '.' }],
      getCalendars: () => [{ firstWeekday: 2 }],
    }),
    ExpoCrypto: createExpoModule({ randomUUID }),
    ExpoCryptoAES: createExpoModule({ EncryptionKey: class {}, SealedData: class {} }),
    ExpoFetchModule: createExpoModule({ NativeRequest: class {}, NativeResponse: class {} }),
    ExpoFontLoader: createExpoModule({ getLoadedFonts: () => ['ionicons'] }),
    ExpoAsset: createExpoModule(),
    ExpoDocumentPicker: createExpoModule(),
    ExpoGlassEffect: createExpoModule(),
    ExpoHaptics: createExpoModule(),
    ExpoPrint: createExpoModule(),
    ExpoRouter: createExpoModule(),
    ExpoSharing: createExpoModule(),
    ExpoSplashScreen: createExpoModule(),
    ExpoUI: createExpoModule(),
  };
  return {
    modules,
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: EventEmitter,
    SharedRef: EventEmitter,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
}

/** Returns the globals that the native side installs before it evaluates a bundle. There is no UI runtime. */
export function createNativeGlobals(context: vm.Context, platform: Platform, state: NativeState): object {
  // The bundle checks prototypes, so these values must come from its own realm.
  const createObject = vm.runInContext('() => ({})', context);
  const createBytes = vm.runInContext('(bytes) => new Uint8Array(bytes)', context);
  const reactNativeModules = createReactNativeModules(platform, state);
  const defaultModule = createConstantsModule({}, { installTurboModule: () => true, install: () => true });
  return {
    RN$Bridgeless: true,
    RN$registerCallableModule: doNothing,
    // The iOS segmented control is a legacy view manager, which the interop layer describes.
    RN$LegacyInterop_UIManager_getConstants: () => ({ RNCSegmentedControl: { NativeProps: { values: 'NSArray' } } }),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: doNothing,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: new Proxy(reactNativeModules, {
      get: (modules, name: string) => (name in modules ? modules[name] : defaultModule),
    }),
    expo: createExpoGlobal(state, createFileSystemStub(state.disk, createBytes)),
    __workletsModuleProxy: createModule({ getStaticFeatureFlag: () => false }, createObject),
    __reanimatedModuleProxy: createModule({ getSettledUpdates: () => [] }),
  };
}
