import { FREE_QUESTIONS, quotaMonth } from '../pottery/advisor.js'

/** Bounds a client that reports answers as lost when they were not. */
const MAX_GIVE_BACKS = 8

// An attempt is `counted`, `returned` (counted, then given back) or `spent` (never counted, and never to be).

async function countsByMonth(trx, installId) {
  const rows = await trx('attempts')
    .where({ installId })
    .whereIn('state', ['counted', 'returned'])
    .select('attemptId', 'state', 'monthKey')
  return {
    rows,
    count: (state, monthKey) => rows.filter(row => row.state === state && row.monthKey === monthKey).length,
  }
}

async function giveBack(trx, installId, failedAttemptIds, { rows, count }, monthKey) {
  const returned = []
  for (const row of rows) {
    const isDue = row.state === 'counted' && failedAttemptIds.includes(row.attemptId)
    if (isDue && count('returned', row.monthKey) < MAX_GIVE_BACKS) {
      row.state = 'returned'
      returned.push(row.attemptId)
    }
  }
  if (returned.length)
    await trx('attempts').where({ installId }).whereIn('attemptId', returned).update({ state: 'returned' })
  // A report can overtake its request, so ids that are not known yet are spent too.
  await trx('attempts')
    .insert([...new Set(failedAttemptIds)].map(attemptId => ({ installId, attemptId, monthKey, state: 'spent' })))
    .onConflict()
    .ignore()
}

/**
 * Settles an install's account in one transaction: gives back its failed attempts, then counts `attemptId`, if there
 * is one. Returns the quota, and a `refusal` code when the attempt was not accepted. Give-backs stand either way.
 */
export function settleQuota(db, { installId, attemptId, failedAttemptIds, utcOffsetMinutes, isPro, now }) {
  const { monthKey, resetsAt } = quotaMonth(now, utcOffsetMinutes)
  return db.transaction(async trx => {
    // The upsert locks the install's row on both databases, so its requests run one after another.
    await trx('installs').insert({ installId, monthKey }).onConflict('installId').merge()
    const counts = await countsByMonth(trx, installId)
    if (failedAttemptIds.length) await giveBack(trx, installId, failedAttemptIds, counts, monthKey)

    let used = counts.count('counted', monthKey)
    let refusal = null
    if (attemptId) {
      if (await trx('attempts').where({ installId, attemptId }).first('state')) refusal = 'duplicate-attempt'
      else if (!isPro && used >= FREE_QUESTIONS) refusal = 'quota-exceeded'
      else {
        await trx('attempts').insert({ installId, attemptId, monthKey, state: isPro ? 'spent' : 'counted' })
        if (!isPro) used += 1
      }
    }
    const limit = isPro ? null : FREE_QUESTIONS
    return { refusal, quota: { monthKey, used, limit, resetsAt, now: new Date(now).toISOString() } }
  })
}

const WESTMOST_OFFSET = -720
const PRUNE_BATCH = 500

/** Removes what is older than last month everywhere on Earth, in batches so that questions get in between. */
export async function pruneQuota(db, now, signal) {
  const { lastMonthKey } = quotaMonth(now, WESTMOST_OFFSET)
  for (const table of ['attempts', 'installs']) {
    const old = () => db(table).where('monthKey', '<', lastMonthKey)
    while (!signal?.aborted) {
      const installIds = await old().limit(PRUNE_BATCH).pluck('installId')
      if (!installIds.length) break
      await old().whereIn('installId', installIds).delete()
      await new Promise(setImmediate)
    }
  }
}
