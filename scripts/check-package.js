// Installs the package outside the checkout, from `npm pack`'s file and from a git URL (so from the last commit), and
// checks that its command serves the app and the backend with its data outside node_modules.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { existsSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'

import { ROOT } from '../server/paths.js'
import { scratchFolder, spawnServer } from '../test/support/server.js'

const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] })

async function check(source) {
  const [project, home] = [scratchFolder(), scratchFolder()]
  writeFileSync(path.join(project, 'package.json'), '{}')
  npm(project, 'install', source)

  const program = path.join(project, 'node_modules/.bin/pottery-glaze-tracker')
  const server = await spawnServer({ HOME: home }, { program, command: 'serve' })
  try {
    const page = await (await fetch(server.url)).text()
    const bundle = await (await fetch(server.url + /<script src="(.*?)"/.exec(page)[1])).text()
    const fonts = [...bundle.matchAll(/"(\/assets\/[^"]+\.ttf)"/g)].map(match => match[1])
    assert.ok(fonts.length > 0)
    for (const font of fonts) assert.equal((await fetch(server.url + font, { method: 'HEAD' })).status, 200, font)
    assert.match((await server.ask(randomUUID())).answer, /expansion/)
    assert.ok(existsSync(path.join(home, '.pottery-glaze-tracker/backend.sqlite')))
  } finally {
    await server.stop()
  }
  console.log(`Works when installed from ${source.split(':')[0] === 'git+file' ? 'git' : 'the packed file'}.`)
}

const packed = scratchFolder()
await check(path.join(packed, npm(ROOT, 'pack', '--silent', '--pack-destination', packed).trim().split('\n').at(-1)))
await check(`git+${pathToFileURL(ROOT)}`)
