import { LocalPurchases } from './LocalPurchases.js'

export const createPurchases = storage => new LocalPurchases(storage)
