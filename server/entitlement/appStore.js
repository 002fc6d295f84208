import { createPrivateKey } from 'node:crypto'
import { SignJWT } from 'jose'

import { planOfProduct } from '../../pottery/pro.js'
import { APPLE_ROOT, verifyAppleSignature } from './appleSignature.js'
import { askStore, CouldNotCheck, InvalidReceipt } from './storeApi.js'

const HOSTS = { Production: 'https://api.storekit.apple.com', Sandbox: 'https://api.storekit-sandbox.apple.com' }
const ACTIVE = 1
const IN_GRACE = 4

export function appStore({ appId, issuerId, keyId, privateKey, hosts = HOSTS, root = APPLE_ROOT }) {
  const key = createPrivateKey(privateKey)

  const bearer = () =>
    new SignJWT({ bid: appId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(key)

  const verifyReply = jws =>
    verifyAppleSignature(jws, root).catch(() => {
      throw new CouldNotCheck('unverified reply')
    })

  return {
    /** Transaction ids can be guessed, so only one that Apple signed for this app is followed up. */
    async identify(token) {
      const { bundleId, productId, environment, originalTransactionId } = await verifyAppleSignature(token, root)
      if (bundleId !== appId || !planOfProduct(productId) || !Object.hasOwn(hosts, environment))
        throw new InvalidReceipt()
      return `${environment}:${originalTransactionId}`
    },

    async check(reference) {
      const [environment, transactionId] = reference.split(':')
      const { status, data } = await askStore(
        {
          url: `${hosts[environment]}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`,
          headers: { Authorization: `Bearer ${await bearer()}` },
        },
        [404],
      )
      // Only 4040010, "transaction id not found", is final; Apple marks its other 404s as worth retrying.
      if (status === 404 && data?.errorCode === 4040010) throw new InvalidReceipt()
      if (!Array.isArray(data?.data)) throw new CouldNotCheck('unreadable reply')

      const latest = data.data
        .flatMap(group => group.lastTransactions)
        .find(last => last.originalTransactionId === transactionId)
      if (latest?.status !== ACTIVE && latest?.status !== IN_GRACE) return { active: false }
      const { productId, expiresDate } = await verifyReply(latest.signedTransactionInfo)
      const expiresAt =
        latest.status === IN_GRACE ? (await verifyReply(latest.signedRenewalInfo)).gracePeriodExpiresDate : expiresDate
      return { active: true, plan: planOfProduct(productId), expiresAt }
    },
  }
}
