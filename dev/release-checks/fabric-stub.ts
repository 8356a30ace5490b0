export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const FRAME = { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

type Props = Record<string, unknown>;

export interface ViewNode {
  tag: number;
  viewName: string;
  props: Props;
  children: ViewNode[];
  instanceHandle: object;
}

export interface FabricStub {
  /** The value of `nativeFabricUIManager`. */
  uiManager: object;
  /** Lists the mounted views in tree order, without those that a screen reader cannot reach. */
  listViews(): ViewNode[];
  dispatchEvent(node: ViewNode, eventName: string, payload?: object): void;
  /** Sends each new view the events that the platform sends after mounting it. */
  dispatchMountEvents(): void;
}

const isHidden = ({ props }: ViewNode): boolean =>
  props.display === 'none' || props.activityState === 0 || props.importantForAccessibility === 'no-hide-descendants';

function flattenViews(nodes: ViewNode[]): ViewNode[] {
  return nodes.flatMap((node) => (isHidden(node) ? [] : [node, ...flattenViews(node.children)]));
}

/** There is no layout engine, so a view has the size that its style states, or else the window's. */
function getFrame({ props }: ViewNode): typeof FRAME {
  const { width, height } = props;
  return { ...FRAME, ...(typeof width === 'number' && { width }), ...(typeof height === 'number' && { height }) };
}

/** A JSI host object reports every property as present, which tells react-native-worklets not to copy it. */
const toHostObject = (node: ViewNode): ViewNode => new Proxy(node, { has: () => true });

/** React Native's renderer with plain objects for views. */
export function createFabricStub(): FabricStub {
  const viewsBySurface = new Map<number, ViewNode[]>();
  const mountedTags = new Set<number>();
  let handleEvent: (instanceHandle: object, eventName: string, payload: object) => void;

  const cloneNode = (node: ViewNode, props: Props = {}, children: ViewNode[] = []): ViewNode =>
    toHostObject({
      ...node,
      props: { ...node.props, ...props },
      children: [...children],
    });

  const uiManager = {
    createNode: (tag: number, viewName: string, _surfaceId: number, props: Props | null, instanceHandle: object) =>
      toHostObject({
        tag,
        viewName,
        props: { ...props },
        children: [],
        instanceHandle,
      }),
    cloneNodeWithNewProps: (node: ViewNode, props: Props) => cloneNode(node, props, node.children),
    cloneNodeWithNewChildren: (node: ViewNode) => cloneNode(node),
    cloneNodeWithNewChildrenAndProps: (node: ViewNode, props: Props) => cloneNode(node, props),
    appendChild: (parent: ViewNode, child: ViewNode) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (childSet: ViewNode[], child: ViewNode) => childSet.push(child),
    completeRoot: (surfaceId: number, childSet: ViewNode[]) => viewsBySurface.set(surfaceId, childSet),
    registerEventHandler: (handler: typeof handleEvent) => (handleEvent = handler),
    measureLayout(node: ViewNode, _ancestor: ViewNode, _onFail: unknown, onSuccess: (...frame: number[]) => void) {
      const { x, y, width, height } = getFrame(node);
      onSuccess(x, y, width, height);
    },
    measure() {},
    measureInWindow() {},
    dispatchCommand() {},
    sendAccessibilityEvent() {},
    setNativeProps() {},
    setIsJSResponder() {},
    configureNextLayoutAnimation() {},
    findShadowNodeByTag_DEPRECATED: () => null,
  };

  const listViews = (): ViewNode[] => flattenViews([...viewsBySurface.values()].flat());

  function dispatchEvent(node: ViewNode, eventName: string, payload: object = {}): void {
    handleEvent(node.instanceHandle, eventName, { target: node.tag, ...payload });
  }

  function dispatchMountEvents(): void {
    for (const node of listViews().filter(({ tag }) => !mountedTags.has(tag))) {
      mountedTags.add(node.tag);
      if (node.viewName === 'RNCSafeAreaProvider')
        dispatchEvent(node, 'topInsetsChange', { insets: INSETS, frame: FRAME });
      if (node.props.onLayout) dispatchEvent(node, 'topLayout', { layout: getFrame(node) });
    }
  }

  return { uiManager, listViews, dispatchEvent, dispatchMountEvents };
}
