import { act, render, screen } from '@testing-library/react-native'
import * as iap from 'expo-iap'
import { Platform } from 'react-native'

import { AdSlot } from '../../app/components/shelf/AdSlot.js'
import { StudioContext } from '../../app/context/StudioContext.js'
import { ThemeProvider } from '../../app/context/ThemeContext.js'
import { WordsProvider } from '../../app/context/WordsContext.js'
import { deviceDefaults } from '../../app/device/locale.js'
import { createPurchases } from '../../app/device/purchases'
import { StorePurchases } from '../../app/device/StorePurchases.js'

// A stand-in from expo-iap's documented behaviour. It shows that each outcome is handled, not that the calls are right.
jest.mock('expo-iap', () => {
  const listeners = {}
  const listen = name => listener => {
    listeners[name] = listener
    return { remove: () => delete listeners[name] }
  }
  return {
    listeners,
    initConnection: async () => true,
    fetchProducts: async () => [
      { id: 'pro_monthly', displayPrice: '€2.99', subscriptionOffers: [{ offerTokenAndroid: 'base' }] },
    ],
    purchaseUpdatedListener: listen('update'),
    purchaseErrorListener: listen('error'),
    requestPurchase: jest.fn(),
    finishTransaction: jest.fn(),
    getAvailablePurchases: jest.fn(),
  }
})

const { listeners } = jest.requireMock('expo-iap')
const PAID = { productId: 'pro_monthly', purchaseState: 'purchased', purchaseToken: 'token' }

function buy(storeDoes) {
  iap.requestPurchase.mockImplementation(async () => storeDoes())
  return new StorePurchases().purchase('monthly')
}

test("plans carry the store's own price", async () => {
  expect(await new StorePurchases().getPlans()).toEqual([{ id: 'monthly', price: '€2.99' }])
})

test('a purchase gives a receipt that is finished only when asked', async () => {
  const { receipt } = await buy(() => [PAID, PAID].forEach(listeners.update))
  expect(receipt).toMatchObject({ store: Platform.OS === 'ios' ? 'apple' : 'google', token: 'token' })
  expect(iap.finishTransaction).not.toHaveBeenCalled()
  await receipt.finish()
  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PAID, isConsumable: false })
  expect(listeners).toEqual({})
})

test('cancelled, pending, owned and failed purchases', async () => {
  const failing = code => () => {
    listeners.error({ code })
    throw Object.assign(new Error(code), { code })
  }
  expect(await buy(failing('user-cancelled'))).toEqual({ status: 'cancelled' })
  expect(await buy(failing('deferred-payment'))).toEqual({ status: 'pending' })
  expect(await buy(failing('already-owned'))).toEqual({ status: 'owned' })
  expect(await buy(() => listeners.update({ ...PAID, purchaseState: 'pending' }))).toEqual({ status: 'pending' })
  await expect(buy(failing('network-error'))).rejects.toMatchObject({ code: 'network-error' })
})

test('a pending payment is not sent as a receipt', async () => {
  iap.getAvailablePurchases.mockResolvedValue([PAID, { ...PAID, purchaseState: 'pending' }])
  expect(await new StorePurchases().held()).toHaveLength(1)
})

test('a release build never uses test purchases', () => {
  const development = jest.replaceProperty(globalThis, '__DEV__', false)
  expect(createPurchases()).toBeInstanceOf(StorePurchases)
  development.restore()
})

test('an ad that fails to load leaves nothing', async () => {
  const load = () => Promise.reject(new Error('No fill'))
  render(
    <ThemeProvider preferences={deviceDefaults()}>
      <WordsProvider preferences={deviceDefaults()}>
        <StudioContext value={{ pro: { isPro: false } }}>
          <AdSlot load={load} />
        </StudioContext>
      </WordsProvider>
    </ThemeProvider>,
  )
  await act(async () => {})
  expect(screen.toJSON()).toBeNull()
})
