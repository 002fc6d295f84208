// Runs the backend beside an Expo command: `start`, `run:ios` or `run:android`.
import './install.js'

import { spawn } from 'node:child_process'

import { ROOT } from '../server/paths.js'

const STAND_IN = '--stand-in'
const args = process.argv.slice(2)
const PORT = process.env.PORT ?? '8787'
const start = (script, scriptArgs, variables, stdin) =>
  spawn(process.execPath, [script, ...scriptArgs], {
    cwd: ROOT,
    stdio: [stdin, 'inherit', 'inherit'],
    env: { ...variables, ...process.env },
  })

const backend = start(
  'server/cli.js',
  ['backend', ...args.filter(arg => arg === STAND_IN)],
  { PORT, TEST_PURCHASES: '1' },
  'ignore',
)
const expo = start(
  'node_modules/expo/bin/cli',
  args.filter(arg => arg !== STAND_IN),
  { EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: PORT },
  'inherit',
)

const stop = () => [backend, expo].forEach(child => child.kill())
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop)
for (const child of [backend, expo]) {
  child.on('exit', code => {
    process.exitCode ||= code ?? 0
    stop()
  })
}
