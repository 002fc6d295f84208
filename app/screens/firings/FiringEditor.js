import { observer } from 'mobx-react-lite'
import { useCallback, useState } from 'react'
import { useAnimatedRef } from 'react-native-reanimated'

import { suggest } from '../../../pottery/pieces.js'
import { LIMITS } from '../../../pottery/schemas.js'
import { FIRING_TYPES } from '../../../pottery/stages.js'
import { clip } from '../../../pottery/text.js'
import { Choices, Suggestions } from '../../components/core/Choices.js'
import { ConeField } from '../../components/core/ConeField.js'
import { ConfirmSheet } from '../../components/core/ConfirmSheet.js'
import { EditorPage, useLeaveGuard } from '../../components/core/EditorPage.js'
import { DateField, Field } from '../../components/core/Field.js'
import { Stack } from '../../components/core/Layout.js'
import { PendingPage } from '../../components/core/Page.js'
import { HotBisqueWarning, MismatchWarnings, NextTimeHint } from '../../components/firings/FiringHints.js'
import { LoadPicker } from '../../components/firings/LoadPicker.js'
import { SegmentList } from '../../components/firings/SegmentList.js'
import { useStudio } from '../../context/StudioContext.js'
import { useWords } from '../../context/WordsContext.js'
import { useSubmit } from '../../hooks/useAttempt.js'
import { useGoTo } from '../../hooks/useGoTo.js'
import { useOnce } from '../../hooks/useLive.js'
import { useSheets } from '../../hooks/useSheets.js'
import { byRowKey } from '../../store/forms/EditorForm.js'
import { FiringForm } from '../../store/forms/FiringForm.js'

const LoadWarnings = observer(({ form: { fields, load } }) => (
  <MismatchWarnings type={fields.type} cone={fields.cone} pieceIds={load.ids} />
))

const Editor = observer(function Editor({ id, start }) {
  const { firings, clock } = useStudio()
  const { t, tempUnit, list } = useWords()
  const goTo = useGoTo()
  const present = useSheets()
  const scrollRef = useAnimatedRef()
  const [form] = useState(() => new FiringForm({ ...start, again: !id, today: clock.today, tempUnit }))
  const submission = useSubmit({ rename: path => byRowKey(path, form.fields.segments) })
  const leave = useLeaveGuard(form.isChanged)
  const { fields } = form
  const bind = field => form.bind(field, submission.problems)

  async function save() {
    const removed = form.removedWithResults
    const answer =
      !removed.length ||
      (await present(ConfirmSheet, {
        title: t('load.removeTitle'),
        message: t('load.removeMessage', { names: clip(list(removed.map(piece => piece.name)), 300) }),
        confirm: t('load.removeConfirm'),
        other: t('piece.brokenInstead'),
        isDestructive: true,
      }))
    if (!answer) return
    const brokenIds = answer === 'other' ? removed.map(piece => piece.id) : []
    const savedId = await firings.save(id, { ...form.values, pieceIds: [...form.load.ids, ...brokenIds] }, brokenIds)
    leave(id ? goTo.back : () => goTo.tab('Firings', 'FiringDetail', { id: savedId }))
  }

  return (
    <EditorPage
      title={t(id ? 'firing.edit' : 'firing.new')}
      submission={submission}
      scrollRef={scrollRef}
      onSave={() => submission.submit(save)}>
      <Stack>
        <Field {...bind('kiln')} label={t('firing.kiln')} limit={60} enterKeyHint='done' />
        <Suggestions entries={suggest(start.kilns, fields.kiln)} onPick={kiln => form.change({ kiln })} />
        {!id && <NextTimeHint form={form} />}
      </Stack>
      <DateField {...bind('date')} label={t('common.date')} />
      <Choices
        label={t('firing.type')}
        options={FIRING_TYPES}
        titleOf={type => t(`firingType.${type}`)}
        value={fields.type}
        onChange={type => form.setType(type)}
      />
      <Stack>
        <ConeField
          label={t('cone.target')}
          value={fields.cone}
          unit={fields.tempUnit}
          onChange={cone => form.setCone(cone)}
        />
        <HotBisqueWarning type={fields.type} cone={fields.cone} />
      </Stack>
      <SegmentList form={form} problems={submission.problems} scrollRef={scrollRef} />
      <Stack>
        <LoadPicker form={form} firingId={id} />
        <LoadWarnings form={form} />
      </Stack>
      <Field {...bind('resultNotes')} multiline label={t('results.notes')} limit={LIMITS.notes} />
    </EditorPage>
  )
})

export function FiringEditor({ route }) {
  const { firings } = useStudio()
  const { id, againId } = route.params ?? {}
  const outcome = useOnce(useCallback(() => firings.forEditing({ id, againId }), [firings, id, againId]))
  return outcome.data ? <Editor id={id} start={outcome.data} /> : <PendingPage outcome={outcome} exit='cancel' />
}
