import './install.js'
import './build-web.js'

process.env.TEST_PURCHASES ??= '1'
process.env.LOG_LEVEL ??= 'warn'
await import('../server/cli.js')
