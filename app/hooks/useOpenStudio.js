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

async function openStudio() {
  return Studio.open({
    connection: await openDatabaseAsync('pottery.db'),
    storage: AsyncStorage,
    backend: new Backend({ baseURL: backendUrl() }),
    purchases: createPurchases(AsyncStorage),
    files,
    newId: randomUUID,
    deviceDefaults: deviceDefaults(),
  })
}

export function useOpenStudio() {
  const [opened, setOpened] = useState({})

  useEffect(() => {
    openStudio().then(
      studio => setOpened({ studio }),
      error => setOpened({ error }),
    )
  }, [])

  useEffect(() => opened.studio && followDevice(opened.studio), [opened])

  return opened
}
