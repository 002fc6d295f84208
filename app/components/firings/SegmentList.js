import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { SEGMENT_KINDS } from '../../../pottery/schedules.js'
import { convertRate, convertTemperature, FULL_SPEED, TEMP_UNITS } from '../../../pottery/units.js'
import { useWords } from '../../context/WordsContext.js'
import { Button } from '../core/Button.js'
import { Choices } from '../core/Choices.js'
import { Copy } from '../core/Copy.js'
import { Field, Problem } from '../core/Field.js'
import { Card, Hint, Note, Row, Section, Stack } from '../core/Layout.js'
import { MeasureField } from '../core/MeasureField.js'
import { Reorderable } from '../core/Reorderable.js'
import { describeLength } from './Schedule.js'

const SegmentHint = observer(function SegmentHint({ form, row }) {
  const { t, temperature } = useWords()
  const unit = form.fields.tempUnit
  const step = form.trace[form.fields.segments.indexOf(row)]
  if (step?.wrongWay)
    return <Note tone='warning'>{t(`segment.${step.kind}WrongWay`, { from: temperature(step.from, unit, unit) })}</Note>
  if (step?.ratePerHour === FULL_SPEED) return <Hint>{t('segment.fullSpeed')}</Hint>
  return step?.natural ? <Hint>{t('segment.naturalHint')}</Hint> : null
})

const Segment = observer(function Segment({ form, row, name, controls, problems }) {
  const { t } = useWords()
  const unit = form.fields.tempUnit
  const bind = (field, label) => ({
    label,
    name: `${label}, ${name}`,
    problem: problems[`${row.key}.${field}`],
    onChange: value => form.typeInSegment(row, { [field]: value }),
    selectTextOnFocus: true,
  })

  return (
    <Card style={styles.card}>
      <Row gap={0} style={styles.head}>
        {controls.handle}
        <Stack grow>
          <Copy kind='strong'>{name}</Copy>
        </Stack>
        {controls.arrows}
        {controls.remove}
      </Row>
      <Choices
        name={name}
        options={SEGMENT_KINDS}
        titleOf={kind => t(`segment.${kind}`)}
        value={row.kind}
        onChange={kind => form.setKind(row, kind)}
      />
      {row.kind === 'hold' ? (
        <Field {...bind('holdMin', t('segment.holdMin'))} inputMode='numeric' value={row.holdMin} />
      ) : (
        <Row style={styles.fields}>
          <MeasureField
            {...bind('ratePerHour', t('segment.rate', { unit }))}
            grow
            measure={row.ratePerHour}
            unit={unit}
            convert={convertRate}
          />
          <MeasureField
            {...bind('targetTemp', t('segment.target', { unit }))}
            grow
            measure={row.targetTemp}
            unit={unit}
            convert={convertTemperature}
          />
        </Row>
      )}
      <SegmentHint form={form} row={row} />
    </Card>
  )
})

const Length = observer(function Length({ form: { trace } }) {
  const words = useWords()
  const isWhole =
    trace.length > 0 && trace.every(step => step.minutes >= 0 && (step.ratePerHour || step.kind !== 'ramp'))
  return isWhole && <Copy kind='strong'>{describeLength(trace, words)}</Copy>
})

export const SegmentList = observer(function SegmentList({ form, problems, scrollRef }) {
  const { t } = useWords()
  const { segments, tempUnit } = form.fields
  return (
    <Section
      title={t('schedule.title')}
      action={
        <Choices
          name={t('settings.temperature')}
          options={TEMP_UNITS}
          titleOf={unit => `°${unit}`}
          value={tempUnit}
          onChange={unit => form.change({ tempUnit: unit })}
        />
      }>
      {!segments.length && <Hint>{t('schedule.emptyHint')}</Hint>}
      <Reorderable
        rows={segments}
        scrollRef={scrollRef}
        nameOf={number => t('segment.named', { number })}
        onChange={reordered => form.change({ segments: reordered })}
        renderRow={(row, name, controls) => <Segment {...{ form, row, name, controls, problems }} />}
      />
      <Problem
        problem={problems.segments?.code === 'addOne' ? !segments.length && { code: 'addSegment' } : problems.segments}
      />
      <Button icon='plus' title={t('segment.add')} onPress={() => form.addSegment()} />
      <Length form={form} />
    </Section>
  )
})

const styles = StyleSheet.create({
  card: { padding: 12, paddingTop: 0 },
  head: { marginHorizontal: -10, marginBottom: -6 },
  fields: { alignItems: 'flex-start' },
})
