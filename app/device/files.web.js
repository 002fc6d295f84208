import { getDocumentAsync } from 'expo-document-picker'

let lastExport = null

export const files = {
  async share(name, text) {
    files.clearExports()
    lastExport = URL.createObjectURL(new Blob([text], { type: 'application/json' }))
    Object.assign(document.createElement('a'), { href: lastExport, download: name }).click()
  },

  async pick() {
    const { assets } = await getDocumentAsync({ base64: false })
    return assets?.[0].file
  },

  clearExports() {
    if (lastExport) URL.revokeObjectURL(lastExport)
  },
}
