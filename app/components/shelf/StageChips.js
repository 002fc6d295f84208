import { ScrollView } from 'react-native'

import { STAGES } from '../../../pottery/stages.js'
import { themedStyles, useLook } from '../../context/ThemeContext.js'
import { useWords } from '../../context/WordsContext.js'
import { RADIUS } from '../../style/tokens.js'
import { Copy } from '../core/Copy.js'

import { Tap } from '../core/Tap.js'

export function StageChips({ counts, filter, onChange }) {
  const styles = useStyles()
  const { t } = useWords()
  const { colors } = useLook()
  const filters = ['all', ...STAGES, ...(counts?.broken || filter === 'broken' ? ['broken'] : [])]

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      style={styles.strip}
      contentContainerStyle={styles.chips}>
      {filters.map(name => {
        const isOn = name === filter
        const { fill, label } = colors.stages[name] ?? {
          fill: name === 'all' ? colors.text : colors.danger,
          label: colors.page,
        }
        const tone = isOn ? label : 'text'
        const count = counts ? t('common.number', { value: counts[name] }) : ' '
        return (
          <Tap
            key={name}
            label={`${t(`stage.${name}`)} ${count}`}
            selected={isOn}
            onPress={() => onChange(name)}
            style={[
              styles.chip,
              { borderBottomColor: fill },
              isOn && { backgroundColor: fill, borderColor: colors.text, borderBottomColor: colors.text },
            ]}>
            <Copy kind='small' tone={tone}>
              {t(`stage.${name}`)}{' '}
            </Copy>
            <Copy kind='strong' tone={tone}>
              {count}
            </Copy>
          </Tap>
        )
      })}
    </ScrollView>
  )
}

const useStyles = themedStyles(colors => ({
  strip: { marginHorizontal: -16 },
  chips: { flexGrow: 1, gap: 4, paddingHorizontal: 16 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingTop: 3,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderRadius: RADIUS.control,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
}))
