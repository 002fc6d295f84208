import { LocalPurchases } from './LocalPurchases.js'
import { StorePurchases } from './StorePurchases.js'

/** A release build for a phone always goes to the store. */
export const createPurchases = storage =>
  __DEV__ && process.env.EXPO_PUBLIC_STORE_BILLING !== '1' ? new LocalPurchases(storage) : new StorePurchases()
