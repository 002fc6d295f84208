import 'reflect-metadata'
import { createHash, X509Certificate } from 'node:crypto'
import * as x509 from '@peculiar/x509'
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose'

import { InvalidReceipt } from './storeApi.js'

/** SHA-256 of Apple Root CA - G3. */
export const APPLE_ROOT = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179'

export const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1'
export const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1'

const hasExtension = (certificate, oid) => Boolean(new x509.X509Certificate(certificate.raw).getExtension(oid))
const isIssuedBy = (certificate, issuer) =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey)

function isTrusted(chain, rootFingerprint, signedAt) {
  const [leaf, intermediate, root] = chain
  return (
    chain.length === 3 &&
    createHash('sha256').update(root.raw).digest('hex') === rootFingerprint &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(leaf, RECEIPT_SIGNER_OID) &&
    hasExtension(intermediate, INTERMEDIATE_OID) &&
    chain.every(({ validFrom, validTo }) => Date.parse(validFrom) <= signedAt && signedAt <= Date.parse(validTo))
  )
}

/** The payload of a JWS that Apple signed. */
export async function verifyAppleSignature(jws, rootFingerprint) {
  try {
    const chain = decodeProtectedHeader(jws).x5c.map(der => new X509Certificate(Buffer.from(der, 'base64')))
    await compactVerify(jws, chain[0].publicKey, { algorithms: ['ES256'] })
    const payload = decodeJwt(jws)
    if (isTrusted(chain, rootFingerprint, payload.signedDate)) return payload
  } catch {
    // Malformed and untrusted are the same to the caller.
  }
  throw new InvalidReceipt()
}
