import { conesApart, coneTemperature } from '../../pottery/cones.js'
import { summariseSchedule, traceSchedule } from '../../pottery/schedules.js'
import { lines, paragraphs } from './catalogue.js'
import { readClay } from './clay.js'
import { targetConeIn } from './coneText.js'

// Each figure is written in both units, so that both read as round numbers.
const TEMPERATURES = {
  preheat: { C: 85, F: 185 },
  dry: { C: 120, F: 250 },
  belowQuartz: { C: 540, F: 1000 },
  aboveQuartz: { C: 600, F: 1100 },
  finalClimb: { C: 100, F: 180 },
  safeToOpen: { C: 100, F: 200 },
}
const RATES = {
  crawl: { C: 30, F: 55 },
  gentle: { C: 45, F: 80 },
  orton: { C: 60, F: 108 },
  careful: { C: 80, F: 150 },
  steady: { C: 100, F: 180 },
  brisk: { C: 150, F: 270 },
  fast: { C: 200, F: 360 },
}
const PREHEAT_MINUTES = 480
const BISQUE_CONE = '04'

/** Steps of `[reason, rate, target]`. Each schedule ends at the rate that Orton's figure is for. */
function schedule(steps, cone, unit) {
  const peak = coneTemperature(cone, unit)
  const lastLeg = peak - TEMPERATURES.finalClimb[unit]
  const targetOf = name => (name === 'lastLeg' ? lastLeg : TEMPERATURES[name][unit])
  return [
    ...steps
      .map(([reason, rate, target]) =>
        rate
          ? { reason, kind: 'ramp', ratePerHour: RATES[rate][unit], targetTemp: targetOf(target) }
          : { reason, kind: 'hold', holdMin: PREHEAT_MINUTES },
      )
      .filter(step => !(step.targetTemp > lastLeg)),
    { reason: 'finish', kind: 'ramp', ratePerHour: RATES.orton[unit], targetTemp: peak },
  ]
}

const bisqueSteps = ({ isThick, isDark }) => [
  ...(isThick ? [['preheat', 'crawl', 'preheat'], ['candle']] : []),
  ['dry', isThick ? 'crawl' : 'gentle', 'dry'],
  ['boundWater', isThick ? 'orton' : 'steady', 'belowQuartz'],
  ['quartz', isThick ? 'crawl' : 'orton', 'aboveQuartz'],
  [isDark ? 'burnOutDark' : 'burnOut', isThick || isDark ? 'orton' : 'steady', 'lastLeg'],
]

const glazeSteps = ({ isThick }) =>
  isThick
    ? [
        ['dryGlaze', 'gentle', 'dry'],
        ['evenHeat', 'careful', 'aboveQuartz'],
        ['climb', 'brisk', 'lastLeg'],
      ]
    : [
        ['dryGlaze', 'careful', 'dry'],
        ['climb', 'fast', 'lastLeg'],
      ]

function describeSchedule(kind, steps, cone, unit, { say }) {
  const segments = schedule(steps, cone, unit)
  const { minutes } = summariseSchedule(traceSchedule(segments, unit))
  return lines(
    say(`firing.${kind}`, { cone, hours: Math.round(minutes / 60) }),
    segments.map(({ reason, kind: segmentKind, ratePerHour, targetTemp, holdMin }, index) =>
      say(`firing.${segmentKind}`, {
        number: index + 1,
        rate: ratePerHour,
        target: targetTemp,
        hours: holdMin / 60,
        unit,
        reason: say(`firing.reason.${reason}`, { cone }),
      }),
    ),
  )
}

function fitNote({ range, isStated }, cone, { say }) {
  if (!range) return say('firing.unknownClay', { cone })
  const [low, high] = range
  if (conesApart(high, cone) > 0)
    return say(conesApart(high, cone) > 1 ? 'firing.melts' : 'firing.overLimit', { cone, high })
  if (conesApart(cone, low) > 2) return say('firing.immature', { cone, low })
  return !isStated && say('firing.checkBag', { cone })
}

export function adviseOnFiring({ prompt, details }, words) {
  const { say, cannotAnswer, language } = words
  const cone = details.cone ?? targetConeIn(prompt)
  if (!cone) throw cannotAnswer('noCone')

  // In a bare prompt, a lone cone is the one asked for and says nothing about the clay.
  const description =
    details.clayBody ||
    prompt.replace(new RegExp(`(cone|\\^)\\s*${cone}(?![\\d.]*\\d)(?!.*(cone|\\^)\\s*${cone}\\b)`, 'is'), '')
  const clay = readClay(description, language)
  const unit = details.tempUnit ?? (/°\s?F\b|fahrenheit/i.test(prompt) ? 'F' : 'C')

  return paragraphs(
    lines(fitNote(clay, cone, words), clay.isThick && say('firing.thick'), clay.isPorcelain && say('firing.porcelain')),
    describeSchedule('bisque', bisqueSteps(clay), BISQUE_CONE, unit, words),
    describeSchedule('glaze', glazeSteps(clay), cone, unit, words),
    say('firing.cooling', { temperature: TEMPERATURES.safeToOpen[unit], unit }),
  )
}
