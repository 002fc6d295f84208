import { spawnSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { ROOT } from '../server/paths.js'

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

/** Runs a command line of ours in the project's folder, and stops this script if it fails. */
export function run(command, env = {}) {
  const { status } = spawnSync(command, { cwd: ROOT, shell: true, stdio: 'inherit', env: { ...process.env, ...env } })
  if (status !== 0) process.exit(status ?? 1)
}

function filesUnder(entry) {
  if (!statSync(entry).isDirectory()) return [entry]
  return readdirSync(entry)
    .sort()
    .flatMap(name => filesUnder(path.join(entry, name)))
}

/** Does `work` unless `stamp` shows that it was done for these very `sources`. */
export function whenStale({ sources, stamp }, work) {
  const hash = createHash('sha256')
  for (const file of sources.flatMap(source => filesUnder(path.join(ROOT, source)))) hash.update(readFileSync(file))
  const digest = hash.digest('hex')
  const stampFile = path.join(ROOT, stamp)
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === digest) return
  work()
  writeFileSync(stampFile, digest)
}
