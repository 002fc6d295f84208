import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect } from 'react'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { StudioContext } from './app/context/StudioContext.js'
import { ThemeProvider } from './app/context/ThemeContext.js'
import { WordsProvider } from './app/context/WordsContext.js'
import { deviceDefaults } from './app/device/locale.js'
import { useOpenStudio } from './app/hooks/useOpenStudio.js'
import { Navigation } from './app/navigation/Navigation.js'
import { CannotOpen } from './app/screens/CannotOpen.js'
import { FONT_FILES } from './app/style/fonts.js'

SplashScreen.preventAutoHideAsync()

export default function App() {
  const [hasFonts, fontError] = useFonts(FONT_FILES)
  const { studio, error } = useOpenStudio()
  const isReady = Boolean((hasFonts || fontError) && (studio || error))

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync()
  }, [isReady])

  if (!isReady) return null
  const preferences = studio?.preferences ?? deviceDefaults()

  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <ThemeProvider preferences={preferences}>
          <WordsProvider preferences={preferences}>
            <StudioContext value={studio}>{studio ? <Navigation /> : <CannotOpen error={error} />}</StudioContext>
          </WordsProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  )
}
