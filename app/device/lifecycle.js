import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'
import { AppState } from 'react-native'

const MINUTE_MS = 60_000

/** Tells the studio about the network, the foreground and the passing of time. Returns the way to stop. */
export function followDevice(studio) {
  const onNetwork = ({ isConnected }) => studio.setOnline(isConnected !== false)
  const subscriptions = [
    addNetworkStateListener(onNetwork),
    AppState.addEventListener('change', state => (state === 'active' ? resume() : studio.drafts.flush())),
  ]
  const timer = setInterval(() => studio.wake(), MINUTE_MS)

  async function resume() {
    await onNetwork(await getNetworkStateAsync())
    await studio.resume()
  }
  resume()

  return () => {
    clearInterval(timer)
    for (const subscription of subscriptions) subscription.remove()
  }
}
