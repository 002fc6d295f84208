import * as SystemUI from 'expo-system-ui'
import { Appearance } from 'react-native'

/** Makes keyboards, pickers and the window behind the app follow the theme. */
export function applyAppearance({ theme, colors }) {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme)
  SystemUI.setBackgroundColorAsync(colors.page)
}
