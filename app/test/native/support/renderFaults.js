import { screen } from "@testing-library/react-native"
import { Platform, StyleSheet } from "react-native"
import { readCompiledStyles } from "./compiledStyles"

/** A shorter text, such as an amount or a time, leaves room for its siblings. */
const MAX_RIGID_TEXT_LENGTH = 14

const { rules: styleRules } = readCompiledStyles(Platform.OS)

function isHostElement(node) {
  return typeof node.type === "string"
}

function listAncestors(node) {
  return node.parent ? [node.parent, ...listAncestors(node.parent)] : []
}

function listHostAncestors(node) {
  return listAncestors(node).filter(isHostElement)
}

function getStyle(node) {
  return StyleSheet.flatten(node.props.style) ?? {}
}

function isNativeClass(className) {
  return className in styleRules && !styleRules[className].warnings
}

function canOverflowRow(node) {
  const { children } = node.props
  if (node.type !== "Text" || typeof children !== "string") return false
  const { flexShrink, width, maxWidth } = getStyle(node)
  if (
    flexShrink ||
    width ||
    maxWidth ||
    children.length <= MAX_RIGID_TEXT_LENGTH
  ) {
    return false
  }
  const { flexDirection, flexWrap } = getStyle(listHostAncestors(node)[0])
  return flexDirection === "row" && flexWrap !== "wrap"
}

function isControl(node) {
  return (
    node.type === "TextInput" ||
    (isHostElement(node) && Boolean(node.props.onClick))
  )
}

export function isOverlay(node) {
  return node.type === "Modal" || node.type === "RNSFullWindowOverlay"
}

/** Trees that a browser accepts and a phone does not, by the description of the fault. */
const FAULT_DETECTORS = {
  "A string outside Text is not drawn": (node) =>
    node.type !== "Text" &&
    node.children.some((child) => typeof child === "string") &&
    [node, ...listAncestors(node)].find(isHostElement).type !== "Text",

  "NativeWind does not apply className to this component": (node) =>
    isHostElement(node) &&
    !node.type.startsWith("RNSVG") &&
    Boolean(node.props.className),

  "A class has no native style": ({ props: { className } }) =>
    typeof className === "string" &&
    !className.startsWith("lucide") &&
    !className.split(" ").filter(Boolean).every(isNativeClass),

  "Without flexShrink, text in a row shrinks only in a browser": canOverflowRow,

  "VoiceOver cannot reach a control inside an accessible view": (node) =>
    isControl(node) &&
    listHostAncestors(node).some(({ props }) => props.accessible),

  "VoiceOver ignores the label of a view that is not accessible": (node) =>
    node.type === "View" &&
    ["img", "progressbar"].includes(node.props.role) &&
    !node.props.accessible,

  "A flattened view receives no escape gesture": ({ type, props }) =>
    type === "View" &&
    Boolean(props.onAccessibilityEscape) &&
    props.collapsable !== false,

  // Touches bubble through the React tree, so scroll views behind an overlay count too.
  "A scroll view takes the first tap while the keyboard is open": (node) =>
    node.type === "TextInput" &&
    listHostAncestors(node).some(
      ({ type, props }) =>
        type === "RCTScrollView" &&
        props.keyboardShouldPersistTaps !== "handled"
    ),

  "A tap on an overlay presses the control that contains it": (node) =>
    isOverlay(node) && listHostAncestors(node).some(isControl),
}

function describeLocation(node) {
  return listAncestors(node)
    .map(({ type }) => type?.name)
    .filter(
      (name) =>
        name && !["View", "Text", "Pressable", "Touchable"].includes(name)
    )
    .slice(0, 4)
    .join(" < ")
}

export function findRenderFaults() {
  const nodes = screen.UNSAFE_root.findAll(() => true)
  const faults = Object.entries(FAULT_DETECTORS).flatMap(
    ([description, hasFault]) =>
      nodes
        .filter(hasFault)
        .map((node) => `${description}: ${describeLocation(node)}`)
  )
  return [...new Set(faults)]
}
