import { Pressable, StyleSheet } from 'react-native'

import { isEcho } from '../../hooks/doubleTap.js'
import { TOUCH } from '../../style/tokens.js'

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tap({ role = 'button', label, selected, disabled, style, onPress, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={event => isEcho(event) || onPress(event)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
})
