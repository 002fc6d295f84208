import rateLimit from '@fastify/rate-limit'
import Fastify, { LogController } from 'fastify'

import { advise as realAdvisor } from './advisor/advise.js'
import { openDatabase } from './db/open.js'
import { appStore } from './entitlement/appStore.js'
import { Entitlements } from './entitlement/Entitlements.js'
import { googlePlay } from './entitlement/googlePlay.js'
import { testStore } from './entitlement/testStore.js'
import { pruneQuota } from './pruneQuota.js'
import { Refusal } from './Refusal.js'
import { accountRoutes } from './routes/account.js'
import { advisorRoutes } from './routes/advisor.js'
import { sendRefusal } from './routes/refusals.js'
import { webExportRoutes } from './routes/webExport.js'

const HOUR_MS = 3_600_000

function pruneHourly(app, db, clock) {
  const closing = new AbortController()
  let pruning
  const prune = () => {
    pruning = pruneQuota(db, clock(), closing.signal).catch(error =>
      app.log.error({ code: error.code }, 'pruning failed'),
    )
  }
  const timer = setInterval(prune, HOUR_MS).unref()
  prune()
  return () => {
    clearInterval(timer)
    closing.abort()
    return pruning
  }
}

export async function createServer(settings, { webRoot, advise = realAdvisor, clock = Date.now, logStream } = {}) {
  const stores = {
    apple: settings.apple && appStore(settings.apple),
    google: settings.google && googlePlay(settings.google),
    test: settings.testPurchases && testStore,
  }
  const db = await openDatabase(settings)
  const app = Fastify({
    bodyLimit: 64 * 1024,
    requestTimeout: 30_000,
    trustProxy: settings.trustProxy,
    logger: { level: settings.logLevel, stream: logStream },
    // Fastify's own request lines hold the query, and so the installId.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendRefusal,
  })
  const stopPruning = pruneHourly(app, db, clock)
  app.addHook('onClose', async () => {
    await stopPruning()
    await db.destroy()
  })
  app.decorate('db', db)
  app.setErrorHandler(sendRefusal)

  app.get('/health', async () => {
    await db.raw('SELECT 1')
    return { status: 'ok' }
  })

  await app.register(async api => {
    await api.register(rateLimit, {
      max: settings.rateLimit,
      timeWindow: 60_000,
      errorResponseBuilder: () => new Refusal('rate-limited'),
    })
    api.addHook('onSend', async (_, reply) => void reply.header('cache-control', 'no-store'))
    api.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) =>
      log.info({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) }),
    )
    const services = { db, advise, clock, entitlements: new Entitlements({ db, stores, log: app.log }) }
    await api.register(advisorRoutes, services)
    await api.register(accountRoutes, services)
  })

  if (webRoot) await app.register(webExportRoutes, { root: webRoot })
  else app.setNotFoundHandler((request, reply) => sendRefusal(new Refusal('not-found'), request, reply))
  return app
}
