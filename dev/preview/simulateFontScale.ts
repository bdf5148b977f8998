import type { ReactNode } from 'react'
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps
} from 'react-native'

type ForwardRefComponent = {
  render: (props: TextProps, ref: unknown) => ReactNode
}

/** Applies a system text size as a phone does; react-native-web has none. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale })

  for (const component of [
    Text,
    TextInput
  ] as unknown as ForwardRefComponent[]) {
    const { render } = component
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref)
  }
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props

  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale)
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style])
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale
  }
  return { ...props, style: [props.style, scaledStyle] }
}
