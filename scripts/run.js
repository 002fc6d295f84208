import { spawnSync } from 'node:child_process'

import { ROOT } from '../server/paths.js'

/** Runs a command line of ours in the project's folder, and stops this script if it fails. */
export function run(command, env = {}) {
  const { status } = spawnSync(command, { cwd: ROOT, shell: true, stdio: 'inherit', env: { ...process.env, ...env } })
  if (status !== 0) process.exit(status ?? 1)
}
