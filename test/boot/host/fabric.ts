import { createNativeObject } from './nativeObject'

type Props = Record<string, unknown>

type ShadowNode = {
  tag: number
  viewName: string
  props: Props
  fiber: unknown
  children: ShadowNode[]
}

type EventHandler = (fiber: unknown, type: string, payload: Props) => void

function flattenNodes(nodes: ShadowNode[]): ShadowNode[] {
  return nodes.flatMap((node) => [node, ...flattenNodes(node.children)])
}

function cloneNode(node: ShadowNode, props: Props, children: ShadowNode[]) {
  return { ...node, props: { ...node.props, ...props }, children }
}

export function getTextContent(nodes: ShadowNode[]) {
  return flattenNodes(nodes)
    .filter(({ viewName }) => viewName === 'RCTRawText')
    .map(({ props }) => props.text)
    .join('')
}

/** An in-memory Fabric UIManager that records the tree that React commits. */
export function createFabric() {
  let rootNodes: ShadowNode[] = []
  let eventHandler: EventHandler

  const uiManager = {
    createNode: (
      tag: number,
      viewName: string,
      _rootTag: number,
      props: Props | null,
      fiber: unknown
    ): ShadowNode => ({
      tag,
      viewName,
      props: props ?? {},
      fiber,
      children: []
    }),
    cloneNodeWithNewChildren: (node: ShadowNode) => cloneNode(node, {}, []),
    cloneNodeWithNewProps: (node: ShadowNode, props: Props) =>
      cloneNode(node, props, [...node.children]),
    cloneNodeWithNewChildrenAndProps: (node: ShadowNode, props: Props) =>
      cloneNode(node, props, []),
    appendChild: (parent: ShadowNode, child: ShadowNode) =>
      parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (childSet: ShadowNode[], child: ShadowNode) =>
      childSet.push(child),
    completeRoot: (_rootTag: number, childSet: ShadowNode[]) => {
      rootNodes = childSet
    },
    registerEventHandler: (handler: EventHandler) => {
      eventHandler = handler
    },
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => 0
  }

  return {
    uiManager: createNativeObject(uiManager, () => ({})),
    findNode: (predicate: (node: ShadowNode) => boolean) =>
      flattenNodes(rootNodes).find(predicate),
    getText: () => getTextContent(rootNodes),
    dispatchEvent: (node: ShadowNode, type: string, payload: Props = {}) =>
      eventHandler(node.fiber, type, { target: node.tag, ...payload })
  }
}
