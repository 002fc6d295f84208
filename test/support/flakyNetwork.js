import { AxiosError, getAdapter } from 'axios'

import { Backend } from '../../app/api/Backend.js'

const http = getAdapter('http')

/**
 * The app's real client, with a say over what happens to its next question: `lost-request`, `lost-reply`, `garbled`,
 * `late` (it reaches the server only at `deliverLate`), or `killed` (the app never hears back at all).
 */
export function flakyBackend(baseURL) {
  const network = { fate: null, requests: [], onKilled: null }
  const late = []
  const timeout = config => new AxiosError('timeout', 'ETIMEDOUT', config)

  async function adapter(config) {
    network.requests.push(config.url)
    const fate = config.url === '/advisor' && network.fate
    if (!fate) return http(config)
    if (fate === 'late') late.push(config)
    if (fate === 'late' || fate === 'lost-request') throw timeout(config)
    await http(config).catch(() => {})
    if (fate === 'garbled') return { status: 200, data: '<html>Sign in to the Wi-Fi</html>', headers: {}, config }
    if (fate === 'lost-reply') throw timeout(config)
    return new Promise(() => network.onKilled())
  }

  network.backend = new Backend({ baseURL, adapter, proxy: false })
  network.deliverLate = () => Promise.allSettled(late.splice(0).map(http))
  return network
}
