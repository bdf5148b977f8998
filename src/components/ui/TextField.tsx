import type { LucideIcon } from 'lucide-react-native'
import { useState, type ReactNode } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import {
  fonts,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography
} from '../../theme/tokens'
import { useColors } from '../../theme/useColors'
import { useIsLargeText } from '../../theme/useIsLargeText'
import { Icon } from './Icon'
import { Column, Row } from './Layout'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

type TextFieldProps = TextInputProps & {
  label: string
  icon: LucideIcon
  trailingButton?: ReactNode
  errorMessage?: string
  hint?: string
}

/** A field for exact text: every kind of automatic correction is off. */
export function TextField({
  label,
  icon,
  trailingButton,
  errorMessage,
  hint,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const colors = useColors()
  const isLargeText = useIsLargeText()
  const [isFocused, setIsFocused] = useState(false)
  const validBorderColor = isFocused ? colors.primary : colors.border
  const borderColor = errorMessage ? colors.danger : validBorderColor
  const message = errorMessage ?? hint
  useAnnouncement(message)

  return (
    <Column gap="sm">
      <Row
        style={[styles.field, { backgroundColor: colors.surface, borderColor }]}
      >
        {!isLargeText && <Icon icon={icon} />}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          returnKeyType="go"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            !isLargeText && styles.inputAfterIcon,
            { color: colors.text },
            style
          ]}
          {...props}
        />
        {trailingButton}
      </Row>
      {message !== undefined && (
        <Text variant="small" color={errorMessage ? 'danger' : 'warning'}>
          {message}
        </Text>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  field: {
    borderWidth: 1,
    borderRadius: radii.control,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize
  },
  inputAfterIcon: { marginLeft: spacing.md }
})
