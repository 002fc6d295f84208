import { BackHandler } from 'react-native'

/** Android's back button. Returns the way to stop listening. */
export function onDismissKey(dismiss) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss()
    return true
  })
  return () => subscription.remove()
}

/** A phone cannot ask before the app is closed. */
export const askBeforeClosing = () => () => {}
