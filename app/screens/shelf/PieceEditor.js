import { observer } from 'mobx-react-lite'
import { useCallback, useState } from 'react'

import { BUILT_IN_FORMS, DIMENSIONS, suggest } from '../../../pottery/pieces.js'
import { LIMITS } from '../../../pottery/schemas.js'
import { isBackwards, STAGES } from '../../../pottery/stages.js'
import { convertLength, LENGTH_UNITS } from '../../../pottery/units.js'
import { Choices, Suggestions } from '../../components/core/Choices.js'
import { ConfirmSheet } from '../../components/core/ConfirmSheet.js'
import { EditorPage, useLeaveGuard } from '../../components/core/EditorPage.js'
import { Field, PickerField } from '../../components/core/Field.js'
import { Row, Section, Stack } from '../../components/core/Layout.js'
import { MeasureField } from '../../components/core/MeasureField.js'
import { PendingPage } from '../../components/core/Page.js'
import { FormSheet, useForms } from '../../components/shelf/FormSheet.js'
import { goingBackQuestion, noticeOfMoves } from '../../components/shelf/moveWords.js'
import { useStudio } from '../../context/StudioContext.js'
import { useWords } from '../../context/WordsContext.js'
import { useSubmit } from '../../hooks/useAttempt.js'
import { useGoTo } from '../../hooks/useGoTo.js'
import { useOnce } from '../../hooks/useLive.js'
import { useSheets } from '../../hooks/useSheets.js'
import { LENGTH_DIGITS } from '../../locales/words.js'
import { PieceForm } from '../../store/forms/PieceForm.js'

const USUAL_CLAYS = ['stoneware', 'porcelain', 'earthenware']

const Editor = observer(function Editor({ start }) {
  const { pieces, shelf, notices } = useStudio()
  const words = useWords()
  const { t } = words
  const goTo = useGoTo()
  const present = useSheets()
  const forms = useForms()
  const submission = useSubmit()
  const [form] = useState(() => new PieceForm(start))
  const [unit, setUnit] = useState(words.lengthUnit)
  const leave = useLeaveGuard(form.isChanged)
  const { piece } = start
  const { fields } = form
  const chosenForm = forms?.find(({ id }) => id === fields.formId)
  const bind = field => form.bind(field, submission.problems)

  async function pickForm() {
    const picked = await present(FormSheet, { value: fields.formId })
    // The sheet can also delete the form that was chosen.
    const exists = (await pieces.forms()).some(({ id }) => id === fields.formId)
    form.change({ formId: picked ?? (exists ? fields.formId : BUILT_IN_FORMS[0].id) })
  }

  async function create() {
    const ids = await pieces.create(form.values)
    shelf.reveal(fields.stage)
    if (ids.length > 1) notices.show({ message: t('piece.added', { count: ids.length }) })
    leave(() => (ids.length > 1 ? goTo.tab('Shelf') : goTo.tab('Shelf', 'PieceDetail', { id: ids[0] })))
  }

  async function update() {
    if (isBackwards(piece.stage, fields.stage) && !(await present(ConfirmSheet, goingBackQuestion(fields.stage, t))))
      return
    const done = await pieces.update(piece.id, form.values)
    if (done.result.length) notices.show(noticeOfMoves(done, 1, t))
    leave(goTo.back)
  }

  const save = () => submission.submit(piece ? update : create)

  return (
    <EditorPage title={t(piece ? 'piece.edit' : 'piece.new')} submission={submission} onSave={save}>
      <Field {...bind('name')} label={t('common.name')} limit={LIMITS.name} autoFocus={!piece} enterKeyHint='done' />
      <Row style={{ alignItems: 'flex-start' }}>
        <PickerField grow label={t('piece.form')} text={chosenForm ? words.form(chosenForm) : ''} onPress={pickForm} />
        {!piece && <Field {...bind('count')} grow label={t('piece.count')} inputMode='numeric' selectTextOnFocus />}
      </Row>
      <Stack>
        <Field {...bind('clayBody')} label={t('piece.clayBody')} limit={60} />
        <Suggestions
          entries={suggest([...start.clayBodies, ...USUAL_CLAYS.map(clay => t(`clay.${clay}`))], fields.clayBody)}
          onPick={clayBody => form.change({ clayBody })}
        />
      </Stack>
      <Choices {...bind('stage')} label={t('piece.stage')} options={STAGES} titleOf={stage => t(`stage.${stage}`)} />
      <Section
        title={t('piece.size')}
        action={
          <Choices
            name={t('settings.dimensions')}
            options={LENGTH_UNITS}
            titleOf={option => t(`unit.${option}`)}
            value={unit}
            onChange={setUnit}
          />
        }>
        <Row style={{ alignItems: 'flex-start' }}>
          {DIMENSIONS.map(dimension => (
            <MeasureField
              key={dimension}
              grow
              label={t(`piece.${dimension}`)}
              placeholder={t(`unit.${unit}`)}
              measure={fields[dimension]}
              problem={submission.problems[dimension]}
              onChange={measure => form.change({ [dimension]: measure })}
              {...{ unit, convert: convertLength, digits: LENGTH_DIGITS[unit], ruleUnit: 'mm' }}
            />
          ))}
        </Row>
      </Section>
      <Field {...bind('notes')} multiline label={t('common.notes')} limit={LIMITS.notes} />
    </EditorPage>
  )
})

export function PieceEditor({ route }) {
  const { pieces } = useStudio()
  const id = route.params?.id
  const outcome = useOnce(useCallback(() => pieces.forEditing(id), [pieces, id]))
  return outcome.data ? <Editor start={outcome.data} /> : <PendingPage outcome={outcome} exit='cancel' />
}
