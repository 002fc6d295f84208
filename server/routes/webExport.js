import path from 'node:path'
import compress from '@fastify/compress'
import serveFiles from '@fastify/static'

import { Refusal } from '../Refusal.js'

/** The app itself. Every screen's address gets the one page; all other files have a hash in their names. */
export async function webExportRoutes(app, { root }) {
  await app.register(compress, { encodings: ['gzip'] })
  await app.register(serveFiles, {
    root,
    cacheControl: false,
    setHeaders: (response, file) =>
      response.setHeader('cache-control', path.dirname(file) === root ? 'no-cache' : 'max-age=31536000, immutable'),
  })
  app.setNotFoundHandler((request, reply) => {
    if (request.method !== 'GET' || !request.headers.accept?.includes('text/html')) throw new Refusal('not-found')
    return reply.sendFile('index.html')
  })
}
