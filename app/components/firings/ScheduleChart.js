import { useState } from 'react'
import { View } from 'react-native'
import { LineChart } from 'react-native-chart-kit/v2'

import { convertTemperature } from '../../../pottery/units.js'
import { useLook } from '../../context/ThemeContext.js'
import { useWords } from '../../context/WordsContext.js'

const HEIGHT = 200
const DASHES = [6, 6]

/** Dashes are set for a whole series, so each run of solid or dashed segments becomes one. */
function plot(trace, inUnit) {
  const points = [{ hours: 0 }]
  const runs = []
  for (const step of trace) {
    if (runs.at(-1)?.natural !== step.natural) runs.push({ yKey: `run${runs.length}`, natural: step.natural })
    const { yKey } = runs.at(-1)
    points.at(-1)[yKey] = inUnit(step.from)
    points.push({ hours: step.end / 60, [yKey]: inUnit(step.to) })
  }
  const gaps = Object.fromEntries(runs.map(run => [run.yKey, null]))
  return { runs, points: points.map(point => ({ ...gaps, ...point })) }
}

export function ScheduleChart({ trace, unit, label }) {
  const { colors, type } = useLook()
  const { t, number, tempUnit } = useWords()
  const [width, setWidth] = useState(0)
  // Past natural cooling, the time is only nominal.
  const knownHours = (trace.find(step => step.natural)?.start ?? Infinity) / 60
  const { runs, points } = plot(trace, value => convertTemperature(value, unit, tempUnit))

  return (
    <View
      accessible
      role='img'
      aria-label={label}
      style={{ height: HEIGHT }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <LineChart
            data={points}
            xKey='hours'
            series={runs.map(({ yKey, natural }) => ({
              yKey,
              color: colors.accent,
              strokeWidth: 2.5,
              strokeDasharray: natural ? DASHES : undefined,
            }))}
            width={width}
            height={HEIGHT}
            curve='linear'
            legend={false}
            showDots={false}
            showHorizontalGridLines
            labelStrategy='skip'
            yDomain={{ min: 0, nice: true }}
            formatXLabel={hours => (hours > knownHours ? '' : t('time.hours', { hours: number(Number(hours), 1) }))}
            formatYLabel={value => `${number(value)}°`}
            theme={{
              background: colors.card,
              plotBackground: colors.card,
              grid: colors.rule,
              axis: colors.outline,
              text: colors.text,
              mutedText: colors.muted,
              typography: { fontFamily: type.small.fontFamily, axisLabelSize: 12 },
            }}
          />
        </View>
      )}
    </View>
  )
}
