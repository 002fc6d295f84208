import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { useWords } from '../../context/WordsContext.js'
import { Button } from '../core/Button.js'
import { Field, Problem } from '../core/Field.js'
import { Row, Section, Stack } from '../core/Layout.js'
import { Reorderable } from '../core/Reorderable.js'
import { RecipeTotal } from './RecipeTotal.js'

const Line = observer(function Line({ form, line, name, controls, problems, showsArrows, autoFocus }) {
  const { t } = useWords()
  const [answered, setAnswered] = useState(null)
  // The percent field is too narrow for a sentence, so its problem goes under the whole line.
  const percentProblem = problems[`${line.key}.percent`]
  const bind = field => ({
    value: line[field],
    problem: problems[`${line.key}.${field}`],
    placeholder: t(`recipe.${field}`),
    name: `${t(`recipe.${field}`)}, ${name}`,
  })

  return (
    <Stack gap={4}>
      <Row gap={4} style={styles.line}>
        {controls.handle}
        <Field
          {...bind('material')}
          grow
          limit={60}
          autoFocus={autoFocus}
          autoCorrect={false}
          onChange={material => form.changeRow(line, { material })}
        />
        {showsArrows ? (
          controls.arrows
        ) : (
          <>
            <Field
              {...bind('percent')}
              placeholder='%'
              hidesProblem
              inputMode='decimal'
              style={styles.percent}
              onChange={percent => {
                setAnswered(percentProblem)
                form.changeRow(line, { percent })
              }}
            />
            {controls.remove}
          </>
        )}
      </Row>
      <Problem problem={percentProblem !== answered && percentProblem} />
    </Stack>
  )
})

const LiveTotal = observer(({ form }) => <RecipeTotal total={form.total} isEmpty={!form.filledLines.length} />)

export const RecipeLines = observer(function RecipeLines({ form, problems, scrollRef }) {
  const { t } = useWords()
  const [showsArrows, setShowsArrows] = useState(false)
  const [addedKey, setAddedKey] = useState(null)
  const { lines } = form.fields

  function addLine() {
    setShowsArrows(false)
    form.addLine()
    setAddedKey(form.fields.lines.at(-1).key)
  }

  return (
    <Section
      title={t('recipe.lines')}
      action={
        (lines.length > 1 || showsArrows) && (
          <Button
            kind='plain'
            title={t(showsArrows ? 'common.done' : 'reorder.title')}
            onPress={() => setShowsArrows(!showsArrows)}
          />
        )
      }>
      <Reorderable
        rows={lines}
        scrollRef={scrollRef}
        nameOf={number => t('recipe.line', { number })}
        onChange={reordered => form.change({ lines: reordered })}
        renderRow={(line, name, controls) => (
          <Line {...{ form, line, name, controls, problems, showsArrows }} autoFocus={line.key === addedKey} />
        )}
      />
      <Problem
        problem={
          problems.lines &&
          (problems.lines.code === 'addOne'
            ? !lines.some(line => line.material) && { code: 'addLine' }
            : problems.lines)
        }
      />
      <Button icon='plus' title={t('recipe.addLine')} onPress={addLine} />
      <LiveTotal form={form} />
    </Section>
  )
})

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  percent: { width: 68 },
})
