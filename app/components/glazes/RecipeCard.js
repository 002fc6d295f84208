import { memo } from 'react'
import { StyleSheet } from 'react-native'

import { useWords } from '../../context/WordsContext.js'
import { dotted } from '../../locales/words.js'
import { Copy } from '../core/Copy.js'
import { Card, Hint } from '../core/Layout.js'

export const RecipeCard = memo(function RecipeCard({ recipe, onPress }) {
  const { t, cone } = useWords()
  return (
    <Card onPress={() => onPress(recipe)} style={styles.card}>
      <Copy kind='heading'>{recipe.name}</Copy>
      <Hint>
        {dotted(cone(recipe.cone), t(`finish.${recipe.finish}`), t('common.pieces', { count: recipe.pieceCount }))}
      </Hint>
    </Card>
  )
})

const styles = StyleSheet.create({ card: { gap: 2, paddingVertical: 12 } })
