import { STATUS_CODES } from 'node:http'

import { InvalidInput } from '../../pottery/problems.js'
import { catalogueFor } from '../advisor/catalogue.js'
import { InvalidReceipt } from '../entitlement/storeApi.js'
import { Refusal } from '../Refusal.js'

const RULES = {
  required: () => 'is required',
  tooLong: limit => `is longer than ${limit} characters`,
  tooMany: limit => `has more than ${limit} items`,
  atMost: limit => `is more than ${limit}`,
  atLeast: limit => `is less than ${limit}`,
}

const describeProblems = problems =>
  Object.entries(problems)
    .slice(0, 10)
    .map(([field, { code, limit }]) => `${field || 'body'} ${RULES[code]?.(limit) ?? 'is not valid'}`)
    .join('; ')

function refusalFor(error, log) {
  if (error instanceof Refusal) return error
  if (error instanceof InvalidInput) return new Refusal('invalid-request', { detail: describeProblems(error.problems) })
  if (error instanceof InvalidReceipt) return new Refusal('invalid-receipt')
  if (error.statusCode === 413)
    return new Refusal('invalid-request', { status: 413, detail: 'body is larger than 64 KB' })
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal('invalid-request', { detail: 'the request is malformed, or its body is not JSON' })
  }
  // A message can quote what was sent, so only the kind of error and its place are logged.
  const frames = error.stack?.split('\n').filter(line => /^\s+at /.test(line))
  log.error({ kind: error.constructor.name, code: error.code, frames }, 'request failed')
  return new Refusal('unavailable')
}

export function sendRefusal(error, request, reply) {
  const { code, detail, statusCode: status, members } = refusalFor(error, request.log)
  const { say } = catalogueFor(typeof request.body?.language === 'string' ? request.body.language : 'en')
  return reply
    .code(status)
    .type('application/problem+json')
    .send({
      type: 'about:blank',
      title: STATUS_CODES[status],
      status,
      code,
      detail: detail ?? say(`refusal.${code}`),
      ...members,
    })
}
