import { writeFileSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { sampleLog } from '../bench/sampleLog.js'
import { localDate } from '../pottery/calendar.js'

const MOST_PIECES = 50_000

try {
  const { values } = parseArgs({
    options: { pieces: { type: 'string' }, out: { type: 'string' }, seed: { type: 'string', default: '1' } },
  })
  const [pieces, seed] = [Number(values.pieces), Number(values.seed)]
  if (!values.out || ![pieces, seed].every(value => Number.isInteger(value) && value > 0) || pieces > MOST_PIECES) {
    throw new Error(`Usage: npm run sample-log -- --pieces N --out FILE [--seed N], with 1 to ${MOST_PIECES} pieces`)
  }
  // npm runs scripts in the project's folder; INIT_CWD is where it was called from.
  writeFileSync(
    path.resolve(process.env.INIT_CWD ?? '', values.out),
    sampleLog({ pieces, seed, today: localDate(new Date()) }),
  )
  console.log(`Wrote ${pieces} pieces to ${values.out}. Open it with Restore backup, in Settings.`)
} catch (error) {
  console.error(error.message)
  process.exitCode = 1
}
