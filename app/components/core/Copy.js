import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { StyleSheet, Text } from 'react-native'

import { useLook } from '../../context/ThemeContext.js'

const inks = {}
const inkOf = color => (inks[color] ??= StyleSheet.create({ ink: { color, flexShrink: 1 } }).ink)

/** All text. `kind` is a step of the type scale and `tone` a colour of the palette, or any other colour. */
export function Copy({ kind = 'body', tone = 'text', style, ...props }) {
  const { colors, type } = useLook()
  return <Text {...props} style={[type[kind], inkOf(colors[tone] ?? tone), style]} />
}

export function Icon({ name, size = 20, tone = 'text' }) {
  const { colors } = useLook()
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[tone] ?? tone} />
}
