const STATUSES = {
  'invalid-request': 400,
  'pro-only': 403,
  'invalid-receipt': 403,
  'not-found': 404,
  'duplicate-attempt': 409,
  unanswerable: 422,
  'quota-exceeded': 429,
  'rate-limited': 429,
  unavailable: 503,
}

/** A reply in the form of RFC 9457. Without a `detail`, the catalogue's sentence for the code is used. */
export class Refusal extends Error {
  constructor(code, { detail, status = STATUSES[code], ...members } = {}) {
    super(code)
    Object.assign(this, { code, detail, statusCode: status, members })
  }
}
