import { View } from 'react-native'

import { EmptyState, Hint } from '../components/core/Layout.js'
import { themedStyles } from '../context/ThemeContext.js'
import { useWords } from '../context/WordsContext.js'
import { NewerDatabase } from '../db/Database.js'

function causeOf(error) {
  if (error instanceof NewerDatabase) return 'newer'
  return /access ?handle/i.test(error.message) ? 'otherTab' : 'unknown'
}

/** The log is never reset: the potter is told what is wrong. */
export function CannotOpen({ error }) {
  const styles = useStyles()
  const { t } = useWords()
  const cause = causeOf(error)
  return (
    <View role='main' style={styles.page}>
      <EmptyState title={t('cannotOpen.title')} hint={t(`cannotOpen.${cause}`)}>
        {cause === 'unknown' && <Hint selectable>{error.message}</Hint>}
      </EmptyState>
    </View>
  )
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, justifyContent: 'center', padding: 16, backgroundColor: colors.page },
}))
