import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { MAX_SEARCH_LENGTH } from '../../../pottery/text.js'
import { useWords } from '../../context/WordsContext.js'
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch.js'
import { IconButton } from './Button.js'
import { Field } from './Field.js'

/** Keeps its own text, so that typing redraws only the field. It empties when `search` is cleared from outside. */
export function SearchField({ label, search, onSearch }) {
  const { t } = useWords()
  const [state, setState] = useState({ text: search, search })
  const searchSoon = useDebouncedSearch(onSearch)
  if (search !== state.search) setState({ text: search ? state.text : '', search })

  function type(text) {
    setState({ text, search })
    searchSoon(text)
  }

  return (
    <View>
      <Field
        name={label}
        placeholder={label}
        value={state.text}
        onChange={type}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='search'
      />
      {Boolean(state.text) && (
        <IconButton icon='close-circle' label={t('common.clearSearch')} onPress={() => type('')} style={styles.clear} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ clear: { position: 'absolute', right: 0 } })
