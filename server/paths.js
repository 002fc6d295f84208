import os from 'node:os'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('..', import.meta.url))
export const WEB_EXPORT = path.join(ROOT, 'dist', 'web')

/** An installed package is replaced whole on upgrade, so its data lives in the home folder. */
export const DEFAULT_DATA_DIR = ROOT.split(path.sep).includes('node_modules')
  ? path.join(os.homedir(), '.pottery-glaze-tracker')
  : path.join(ROOT, '.data')
