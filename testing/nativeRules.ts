import { StyleSheet } from 'react-native';
import STYLE_ATTRIBUTES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const LENGTH = /^(margin|padding|inset)|(width|height|radius|top|right|bottom|left|gap|size)$/i;

function takesStyle(name, value) {
  const attribute = STYLE_ATTRIBUTES[name];
  if (!attribute) return false;
  if (typeof value !== 'string' || value === 'none') return true;
  if (LENGTH.test(name)) return /^(auto|-?[\d.]+%)$/.test(value);
  // Colours and shadows that React Native cannot read come out as nothing.
  return [attribute.process ? attribute.process(value) : value].flat()[0] !== undefined;
}

const textOf = (node) =>
  typeof node === 'string' ? node : (node.children ?? []).map(textOf).join(' ');

/** What a browser forgives in a drawn tree, and a phone does not. */
export function nativeFaultsIn(tree, parents = []) {
  return [tree ?? []].flat().flatMap((node) => {
    if (typeof node === 'string')
      return parents.at(-1)?.type === 'Text' ? [] : [`"${node}" stands outside a Text`];

    const { type, props, children } = node;
    const faults = Object.entries(StyleSheet.flatten(props.style) ?? {})
      .filter(([name, value]) => value !== undefined && !takesStyle(name, value))
      .map(([name, value]) => `${type} has the style ${name}: ${value}`);
    const isControl = props.onClick || type === 'TextInput';
    if (isControl && parents.some((parent) => parent.props.accessible))
      faults.push(`A screen reader cannot reach "${props.accessibilityLabel ?? textOf(node)}"`);
    return [...faults, ...nativeFaultsIn(children, [...parents, node])];
  });
}
