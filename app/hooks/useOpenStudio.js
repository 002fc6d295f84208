import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'
import { openDatabaseAsync } from 'expo-sqlite'
import { useEffect, useState } from 'react'

import { Backend } from '../api/Backend.js'
import { backendUrl } from '../config/backendUrl.js'
import { files } from '../device/files'
import { followDevice } from '../device/lifecycle.js'
import { deviceDefaults } from '../device/locale.js'
import { createPurchases } from '../device/purchases'
import { Studio } from '../store/Studio.js'

async function startStudio() {
  const connection = openDatabaseAsync('pottery.db')
  // Lets the database start opening on its own thread before the stores and screens are evaluated on this one.
  await Promise.race([connection, new Promise(resolve => setTimeout(resolve, 15))])
  return Studio.start({
    connection,
    storage: AsyncStorage,
    backend: new Backend({ baseURL: backendUrl() }),
    purchases: createPurchases(AsyncStorage),
    files,
    newId: randomUUID,
    deviceDefaults: deviceDefaults(),
  })
}

export function useOpenStudio() {
  const [state, setState] = useState({})

  useEffect(() => {
    startStudio()
      .then(({ studio, opened }) => {
        setState({ studio })
        return opened
      })
      .catch(error => setState({ error }))
  }, [])

  useEffect(() => state.studio && followDevice(state.studio), [state])

  return state
}
