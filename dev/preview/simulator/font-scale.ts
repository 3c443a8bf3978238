import type {ForwardRefRenderFunction} from 'react';
import {Dimensions, StyleSheet, Text, TextInput} from 'react-native';
import type {TextProps} from 'react-native';

interface ForwardRefComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || fontSize === undefined) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const scaledStyle = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return {...props, style: [props.style, scaledStyle]};
}

/**
 * Simulates the system text size, which react-native-web lacks. CSS cannot do it,
 * because `allowFontScaling` and `maxFontSizeMultiplier` never reach the DOM.
 */
export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  for (const component of [
    Text,
    TextInput,
  ] as unknown as ForwardRefComponent[]) {
    const {render} = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = fontScale;
  });
}
