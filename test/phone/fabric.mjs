/** The native half of the Fabric renderer: a shadow tree with approximate sizes and no drawing. */
import { createStub } from './stub.mjs';

export const WINDOW = { width: 390, height: 844 };
const DEFAULT_HEIGHT = 60;
const TEXT_PARENT_NAMES = ['RCTText', 'RCTVirtualText', 'AndroidTextInput'];

/** The accessibility props among the conditions of `formsStackingContext` in ViewShadowNode.cpp. */
function isUnflattenedByAccessibility(props) {
  return Boolean(
    props.accessibilityElementsHidden ||
    props.accessibilityViewIsModal ||
    (props.importantForAccessibility ?? 'auto') !== 'auto',
  );
}

function canBeFlattened({ name, props }) {
  return (
    name === 'RCTView' &&
    props.collapsable !== false &&
    !props.accessible &&
    !props.onLayout &&
    props.overflow !== 'hidden'
  );
}

function measureNode({ name, props }) {
  const isFilling =
    props.flex || props.flexGrow || props.bottom === 0 || name !== 'RCTView';
  return {
    x: 0,
    y: 0,
    width: typeof props.width === 'number' ? props.width : WINDOW.width,
    height:
      typeof props.height === 'number'
        ? props.height
        : isFilling
          ? WINDOW.height
          : DEFAULT_HEIGHT,
  };
}

export function listDescendants(node, descendants = []) {
  for (const child of node.children) {
    descendants.push(child);
    listDescendants(child, descendants);
  }
  return descendants;
}

export function readText(node) {
  return listDescendants(node)
    .map(({ name, props }) => (name === 'RCTRawText' ? props.text : ''))
    .join('');
}

/** The React components around `node`, innermost first. */
function describeOwners(node) {
  const names = [];
  for (let fiber = node.fiber; fiber; fiber = fiber.return) {
    names.push(typeof fiber.type === 'function' && fiber.type.name);
  }
  return names.filter(Boolean).slice(0, 5).join(' < ');
}

/** `onMount` is called once for each native view, after the commit that adds it. */
export function createFabric({ onError, onMount }) {
  const root = { children: [] };
  const commands = [];
  let nodesByTag = new Map();
  let dispatchEvent;
  let documentHandle;

  function cloneNode(node, children, newProps) {
    const clone = { ...node, children, props: { ...node.props, ...newProps } };
    if (
      canBeFlattened(clone) &&
      isUnflattenedByAccessibility(node.props) !==
        isUnflattenedByAccessibility(clone.props)
    ) {
      onError(
        `A View in ${describeOwners(node)} toggles aria-hidden or aria-modal, which re-parents its native children. Give it collapsable={false}`,
      );
    }
    return clone;
  }

  function appendChild(parent, child) {
    if (
      child.name === 'RCTRawText' &&
      !TEXT_PARENT_NAMES.includes(parent.name)
    ) {
      onError(
        `The text ${JSON.stringify(child.props.text)} in ${describeOwners(parent)} is outside a Text`,
      );
    }
    parent.children.push(child);
  }

  function emitEvent(node, type, payload = {}) {
    dispatchEvent(node.fiber, `top${type}`, { target: node.tag, ...payload });
  }

  function completeRoot(_rootTag, children) {
    const previousNodes = nodesByTag;
    root.children = children;
    nodesByTag = new Map(listDescendants(root).map(node => [node.tag, node]));
    const newNodes = [...nodesByTag.values()].filter(
      ({ tag }) => !previousNodes.has(tag),
    );
    queueMicrotask(() => {
      for (const node of newNodes.filter(({ tag }) => nodesByTag.has(tag))) {
        if (node.props.onLayout) {
          emitEvent(node, 'Layout', { layout: measureNode(node) });
        }
        onMount(node);
      }
    });
  }

  const listRect = node => Object.values(measureNode(node));
  const measurements = {
    measure: (node, callback) => callback(...listRect(node), 0, 0),
    measureInWindow: (node, callback) => callback(...listRect(node)),
    measureLayout: (node, _ancestor, _onFail, callback) =>
      callback(...listRect(node)),
    getBoundingClientRect: listRect,
  };

  return {
    root,
    commands,
    emitEvent,
    uiManager: createStub({
      ...measurements,
      createNode: (tag, name, _rootTag, props, fiber) => ({
        tag,
        name,
        props: props ?? {},
        fiber,
        children: [],
      }),
      cloneNodeWithNewProps: (node, props) =>
        cloneNode(node, [...node.children], props),
      cloneNodeWithNewChildren: node => cloneNode(node, []),
      cloneNodeWithNewChildrenAndProps: (node, props) =>
        cloneNode(node, [], props),
      createChildSet: () => [],
      appendChild,
      appendChildToSet: (children, child) => children.push(child),
      completeRoot,
      registerEventHandler(handler) {
        dispatchEvent = handler;
      },
      dispatchCommand: (node, name, values) =>
        commands.push({ tag: node.tag, name, values }),
      findShadowNodeByTag_DEPRECATED: tag => nodesByTag.get(tag),
      unstable_DefaultEventPriority: 0,
      unstable_DiscreteEventPriority: 1,
      unstable_ContinuousEventPriority: 2,
      unstable_IdleEventPriority: 3,
      unstable_getCurrentEventPriority: () => 0,
    }),
    domModule: createStub({
      ...measurements,
      linkRootNode(_rootTag, handle) {
        documentHandle = handle;
        return root;
      },
      isConnected: node => nodesByTag.has(node.tag),
      getChildNodes: node =>
        nodesByTag.get(node.tag)?.children.map(({ fiber }) => fiber) ?? [],
      getParentNode: node =>
        [...nodesByTag.values()].find(({ children }) =>
          children.some(({ tag }) => tag === node.tag),
        )?.fiber ?? documentHandle,
    }),
  };
}
