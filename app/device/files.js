import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

const exportsFolder = () => new Directory(Paths.cache, 'exports')

/** Where the picker puts its copy of a chosen backup. */
const pickedFolder = () => new Directory(Paths.cache, 'DocumentPicker')

export const files = {
  async share(name, text) {
    files.clearExports()
    exportsFolder().create()
    const file = new File(exportsFolder(), name)
    file.write(text)
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' })
  },

  /** Any type: cloud drives and mail apps often hand a .json file over as plain data. */
  async pick() {
    const { assets } = await getDocumentAsync()
    return assets && new File(assets[0].uri)
  },

  clearExports() {
    for (const folder of [exportsFolder(), pickedFolder()]) if (folder.exists) folder.delete()
  },
}
