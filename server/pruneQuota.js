import { quotaMonth } from '../pottery/advisor.js'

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
