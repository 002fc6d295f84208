import { observer } from 'mobx-react-lite'
import { useCallback, useState } from 'react'
import { useAnimatedRef } from 'react-native-reanimated'

import { validate } from '../../../pottery/problems.js'
import { FINISHES } from '../../../pottery/recipes.js'
import { LIMITS, recipeFields, recipeSchema } from '../../../pottery/schemas.js'
import { Button } from '../../components/core/Button.js'
import { Choices } from '../../components/core/Choices.js'
import { ConeField } from '../../components/core/ConeField.js'
import { ConfirmSheet } from '../../components/core/ConfirmSheet.js'
import { EditorPage, useLeaveGuard } from '../../components/core/EditorPage.js'
import { Field } from '../../components/core/Field.js'
import { Hint, Stack } from '../../components/core/Layout.js'
import { PendingPage } from '../../components/core/Page.js'
import { RecipeLines } from '../../components/glazes/RecipeLines.js'
import { totalWarningKey } from '../../components/glazes/RecipeTotal.js'
import { noticeOfLink } from '../../components/shelf/moveWords.js'
import { useStudio } from '../../context/StudioContext.js'
import { useWords } from '../../context/WordsContext.js'
import { useAttempt, useSubmit } from '../../hooks/useAttempt.js'
import { useGoTo } from '../../hooks/useGoTo.js'
import { useOnce } from '../../hooks/useLive.js'
import { useSheets } from '../../hooks/useSheets.js'
import { byRowKey } from '../../store/forms/EditorForm.js'
import { RecipeForm } from '../../store/forms/RecipeForm.js'

const Editor = observer(function Editor({ start: { recipe, pieceIds } }) {
  const { recipes, pieces, notices } = useStudio()
  const attempt = useAttempt()
  const { t, number, percent } = useWords()
  const goTo = useGoTo()
  const present = useSheets()
  const scrollRef = useAnimatedRef()
  const [form] = useState(() => new RecipeForm({ recipe, writeNumber: value => number(value, 2) }))
  const submission = useSubmit({ rename: path => byRowKey(path, form.filledLines) })
  const leave = useLeaveGuard(form.isChanged)
  const bind = field => form.bind(field, submission.problems)

  async function store(values) {
    const id = await recipes.save(recipe?.id, values)
    const linked = pieceIds.length && (await attempt(() => pieces.linkGlaze(pieceIds, id)))
    if (linked) notices.show(noticeOfLink(linked, pieceIds.length, values.name.trim(), t))
    leave(recipe || pieceIds.length ? goTo.back : () => goTo.tab('Glazes', 'RecipeDetail', { id }))
  }

  async function save() {
    validate(recipeSchema, form.values)
    const { total } = form
    const warning = {
      title: t('recipe.total', { total: percent(total.total) }),
      message: t(totalWarningKey(total)),
      confirm: t('recipe.saveAnyway'),
      decline: t('editor.keepEditing'),
    }
    if (!total.isOff || (await present(ConfirmSheet, warning))) await store(form.values)
  }

  async function saveBought() {
    validate(recipeFields, form.fields)
    await store(form.boughtValues)
  }

  return (
    <EditorPage
      title={t(recipe ? 'recipe.edit' : 'recipe.new')}
      submission={submission}
      scrollRef={scrollRef}
      onSave={() => submission.submit(save)}>
      <Field {...bind('name')} label={t('common.name')} limit={LIMITS.name} autoFocus={!recipe} enterKeyHint='done' />
      <ConeField {...bind('cone')} label={t('cone.target')} />
      <Choices
        {...bind('finish')}
        label={t('recipe.finish')}
        options={FINISHES}
        titleOf={finish => t(`finish.${finish}`)}
      />
      <RecipeLines form={form} problems={submission.problems} scrollRef={scrollRef} />
      {form.isBlank && (
        <Stack gap={4}>
          <Button icon='store-outline' title={t('recipe.saveBought')} onPress={() => submission.submit(saveBought)} />
          <Hint>{t('recipe.boughtHint')}</Hint>
        </Stack>
      )}
      <Field
        {...bind('notes')}
        multiline
        label={t('common.notes')}
        placeholder={t('recipe.notesHint')}
        limit={LIMITS.notes}
      />
    </EditorPage>
  )
})

export function RecipeEditor({ route }) {
  const { recipes } = useStudio()
  const id = route.params?.id
  const outcome = useOnce(useCallback(() => recipes.forEditing(id), [recipes, id]))
  return outcome.data ? <Editor start={outcome.data} /> : <PendingPage outcome={outcome} exit='cancel' />
}
