import { existsSync } from 'node:fs'
import path from 'node:path'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(folder =>
    NAMES.map(name => path.join(folder, name)),
  )
  const found = process.env.CHROMIUM ?? candidates.find(existsSync)
  if (!found) throw new Error('Install Chromium, or set CHROMIUM to its path.')
  return found
}

export const LAUNCH = { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] }

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB' }
