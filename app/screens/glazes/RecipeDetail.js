import { useCallback, useMemo } from 'react'

import { recipeTotal } from '../../../pottery/recipes.js'
import { draftOfRecipe } from '../../components/advisor/questions.js'
import { Button } from '../../components/core/Button.js'
import { ConfirmSheet } from '../../components/core/ConfirmSheet.js'
import { Copy } from '../../components/core/Copy.js'
import { Actions, Card, Fact, Heading, Hint, Row, Stack } from '../../components/core/Layout.js'
import { WindowedList } from '../../components/core/List.js'
import { Page, PendingPage } from '../../components/core/Page.js'
import { RecipeTotal } from '../../components/glazes/RecipeTotal.js'
import { TrackRecord } from '../../components/glazes/TrackRecord.js'
import { PieceCard } from '../../components/shelf/PieceCard.js'
import { useStudio } from '../../context/StudioContext.js'
import { useWords } from '../../context/WordsContext.js'
import { oncePerTap } from '../../hooks/doubleTap.js'
import { useAttempt } from '../../hooks/useAttempt.js'
import { useGoTo } from '../../hooks/useGoTo.js'
import { useLive, useRows } from '../../hooks/useLive.js'
import { useSheets } from '../../hooks/useSheets.js'
import { dotted } from '../../locales/words.js'

function RecipeSummary({ recipe }) {
  const { t, cone, coneHeat, percent } = useWords()
  return (
    <Card>
      <Copy kind='strong'>{dotted(cone(recipe.cone), coneHeat(recipe.cone), t(`finish.${recipe.finish}`))}</Copy>
      {recipe.lines.map((line, index) => (
        <Row key={index} accessible spread>
          <Copy>{line.material}</Copy>
          <Copy style={{ flexShrink: 0 }}>{percent(line.percent)}</Copy>
        </Row>
      ))}
      <RecipeTotal total={recipeTotal(recipe.lines.map(line => line.percent))} />
      <Fact label={t('common.notes')}>{recipe.notes}</Fact>
    </Card>
  )
}

function RecipeActions({ recipe }) {
  const { recipes, advisor, notices } = useStudio()
  const { t } = useWords()
  const goTo = useGoTo()
  const present = useSheets()
  const attempt = useAttempt()
  const { id, pieceCount } = recipe

  async function duplicate() {
    const copyId = await attempt(() => recipes.duplicate(id, name => t('recipe.copyName', { name })))
    if (!copyId) return
    notices.show({ message: t('recipe.duplicated') })
    goTo.detail('RecipeDetail', copyId)
  }

  async function remove() {
    const message = pieceCount ? t('recipe.deleteLinked', { count: pieceCount }) : t('recipe.deleteMessage')
    if (
      await present(ConfirmSheet, {
        title: t('common.deleteNamed', recipe),
        message,
        confirm: t('common.delete'),
        isDestructive: true,
      })
    ) {
      attempt(() => recipes.remove(id).then(goTo.back))
    }
  }

  function ask() {
    advisor.compose('glaze', draftOfRecipe(recipe))
    goTo.tab('Advisor')
  }

  return (
    <Stack>
      <Actions>
        <Button title={t('common.edit')} onPress={() => goTo.editor('RecipeEditor', { id })} />
        <Button title={t('recipe.duplicate')} onPress={oncePerTap(duplicate)} />
        <Button kind='danger' title={t('common.delete')} onPress={remove} />
      </Actions>
      <Button icon='lightbulb-on-outline' title={t('recipe.askAdvisor')} onPress={ask} />
    </Stack>
  )
}

export function RecipeDetail({ route }) {
  const { id } = route.params
  const { recipes } = useStudio()
  const { t } = useWords()
  const goTo = useGoTo()
  const outcome = useLive(useCallback(() => recipes.find(id), [recipes, id]))
  const window = useRows(useMemo(() => recipes.piecesWith(id), [recipes, id]))
  const renderRow = useCallback(
    piece => <PieceCard piece={piece} onOpen={() => goTo.detail('PieceDetail', piece.id)} />,
    [goTo],
  )
  const recipe = outcome.data
  if (!recipe) return <PendingPage outcome={outcome} />

  return (
    <Page title={recipe.name} exit='back'>
      <WindowedList
        window={window}
        renderRow={renderRow}
        empty={<Hint>{t('recipe.unused')}</Hint>}
        header={
          <>
            <RecipeSummary recipe={recipe} />
            <RecipeActions recipe={recipe} />
            <TrackRecord recipeId={id} />
            <Heading>{t('recipe.usedOn', { count: recipe.pieceCount })}</Heading>
          </>
        }
      />
    </Page>
  )
}
