import * as iap from 'expo-iap'
import { Platform } from 'react-native'

import { APP_ID, planOfProduct, PLANS, PRODUCT_IDS } from '../../pottery/pro.js'

const STATUS_OF_ERROR = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'already-owned': 'owned',
}

const receiptOf = purchase => ({
  store: Platform.OS === 'ios' ? 'apple' : 'google',
  token: purchase.purchaseToken,
  finish: () => iap.finishTransaction({ purchase, isConsumable: false }),
})

/** Google lists trials and discounts as further offers, each with more than one phase. We sell the base plan. */
const baseOffer = product =>
  product.subscriptionOffers?.find(offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1) ??
  product.subscriptionOffers?.[0]

/** The App Store's and Google Play's own billing. */
export class StorePurchases {
  isTest = false

  async #products() {
    await iap.initConnection()
    return iap.fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'subs' })
  }

  async getPlans() {
    const products = await this.#products()
    return PLANS.flatMap(id => {
      const product = products.find(candidate => candidate.id === PRODUCT_IDS[id])
      return product ? [{ id, price: product.displayPrice }] : []
    })
  }

  async purchase(planId) {
    const sku = PRODUCT_IDS[planId]
    const offerToken = baseOffer((await this.#products()).find(product => product.id === sku))?.offerTokenAndroid
    let listeners = []
    try {
      // The outcome comes by listener, possibly twice, and on iOS a failure is thrown as well. The first one stands.
      const purchase = await new Promise((resolve, reject) => {
        listeners = [
          iap.purchaseUpdatedListener(update => update.productId === sku && resolve(update)),
          iap.purchaseErrorListener(reject),
        ]
        const google = { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : [] }
        iap.requestPurchase({ type: 'subs', request: { apple: { sku }, google } }).catch(reject)
      })
      return purchase.purchaseState === 'pending'
        ? { status: 'pending' }
        : { status: 'purchased', receipt: receiptOf(purchase) }
    } catch (error) {
      if (!STATUS_OF_ERROR[error.code]) throw error
      return { status: STATUS_OF_ERROR[error.code] }
    } finally {
      for (const listener of listeners) listener.remove()
    }
  }

  async held() {
    await iap.initConnection()
    const purchases = await iap.getAvailablePurchases()
    return purchases
      .filter(purchase => purchase.purchaseState !== 'pending' && planOfProduct(purchase.productId))
      .map(receiptOf)
  }

  async restore() {
    await iap.initConnection()
    await iap.restorePurchases()
    return this.held()
  }

  async manage(plan) {
    await iap.initConnection()
    await iap.deepLinkToSubscriptions({ packageNameAndroid: APP_ID, skuAndroid: PRODUCT_IDS[plan] })
  }
}
