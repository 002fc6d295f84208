import { readFile } from 'node:fs/promises'

import { sampleLog } from '../bench/sampleLog.js'
import { expect, test } from './fixtures.js'

test('check 11: Pro removes the ads and the limit, and opens support', async ({ potter, page }) => {
  await expect(potter.text('Advertisement')).toBeVisible()
  await potter.tab('Settings')
  await expect(potter.button('Priority support')).toBeHidden()
  await potter.tap('See Pro')
  await potter.choose('Fails')
  await potter.tap(/^Monthly/)
  await expect(page.getByRole('alert')).toContainText('The purchase failed')
  await potter.choose('Succeeds')
  await potter.tap(/^Monthly/)
  await expect(potter.text('You have Pro')).toBeVisible()

  await page.reload()
  await potter.tap('Priority support')
  await potter.field('Email').fill('potter@example.com')
  await potter.field('Message').fill('Hello')
  await potter.tap('Send')
  await expect(potter.toast()).toContainText('Message sent')
  await potter.tab('Advisor')
  await expect(potter.text('Unlimited')).toBeVisible()
  await potter.tab('Shelf')
  await expect(potter.text('No pieces yet')).toBeVisible()
  await expect(potter.text('Advertisement')).toBeHidden()
})

test('check 12: Dark applies at once everywhere, and persists', async ({ potter, page }) => {
  const expectPage = colour => expect(page.getByRole('main')).toHaveCSS('background-color', colour)
  await page.emulateMedia({ colorScheme: 'dark' })
  await expectPage('rgb(28, 26, 23)')
  await page.emulateMedia({ colorScheme: 'light' })
  await expectPage('rgb(250, 250, 247)')
  await potter.tab('Settings')
  await potter.choose('Dark')
  for (const tab of ['Shelf', 'Glazes', 'Firings', 'Advisor']) {
    await potter.tab(tab)
    await expectPage('rgb(28, 26, 23)')
  }
  await page.reload()
  await expectPage('rgb(28, 26, 23)')
})

test('a language applies at once, and persists', async ({ potter, page }) => {
  await potter.tab('Settings')
  await potter.tap('Language: English')
  await potter.choose('Polski')
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Ustawienia')
  await page.reload()
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Ustawienia')
  await expect(page.locator('html')).toHaveAttribute('lang', 'pl')
})

test('field cases 23 and 24: export, delete all, a cut file, restore', async ({ potter, page }) => {
  async function exported() {
    const download = page.waitForEvent('download')
    await potter.tap('Export backup')
    return readFile(await (await download).path(), 'utf8')
  }
  await potter.restoreSample(100)
  const backup = await exported()
  const deletion = page.waitForResponse('**/deletion')
  await potter.tap('Delete all data')
  await potter.tap('Delete everything')
  expect((await deletion).status()).toBe(204)
  expect(JSON.parse(await exported()).tables.Piece).toEqual([])

  await potter.pickBackup(backup.slice(0, 9000))
  await expect(page.getByRole('alert')).toContainText('cut short')
  await potter.pickBackup(backup)
  await expect(page.getByRole('dialog')).toContainText('It holds 100 pieces, 5 recipes, 10 firings')
  await potter.tap('Restore')
  await expect(potter.toast()).toContainText('Backup restored')
  expect(JSON.parse(await exported()).tables).toEqual(JSON.parse(backup).tables)
})

test('an app killed during a restore opens with one log or the other, whole', async ({ potter, page }) => {
  await potter.addPieces('Mug', { count: 3 })
  await potter.tab('Settings')
  const backup = sampleLog({ pieces: 6000, today: '2027-01-06' })
  const whole = JSON.parse(backup)
    .tables.Piece.filter(piece => !piece.brokenOn)
    .length.toLocaleString('en')
  await potter.pickBackup(backup)
  await potter.tap('Restore')
  await page.waitForTimeout(400)
  await page.reload()
  await potter.tab('Shelf')
  await expect(potter.button(new RegExp(`^All (3|${whole})$`))).toBeVisible()
})

test('on full storage nothing typed is lost, and the save works once there is room', async ({
  potter,
  page,
  server,
}) => {
  const browser = await page.context().newCDPSession(page)
  await potter.tap('Add piece')
  await potter.field('Name').fill('Jar')
  await potter.field('How many').fill('100')
  await potter.field('Notes').fill('x'.repeat(20_000))
  await browser.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1 })
  await potter.tap('Save')
  await expect(page.getByRole('alert')).toContainText('free space')
  await browser.send('Storage.overrideQuotaForOrigin', { origin: server.url })
  await potter.tap('Save')
  await expect(potter.button('All 100')).toBeVisible()
})

test('a second tab says that the log is open elsewhere', async ({ potter, context, server }) => {
  await potter.button('Add piece').waitFor()
  const second = await context.newPage()
  await second.goto(server.url)
  await expect(second.getByText(/open in another tab/)).toBeVisible()
})
