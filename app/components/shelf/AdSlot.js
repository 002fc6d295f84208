import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStudio } from '../../context/StudioContext.js'
import { themedStyles } from '../../context/ThemeContext.js'
import { useWords } from '../../context/WordsContext.js'
import { loadLocalAd } from '../../device/ads.js'
import { useOnce } from '../../hooks/useLive.js'
import { RADIUS } from '../../style/tokens.js'
import { Copy } from '../core/Copy.js'
import { Hint } from '../core/Layout.js'

function Banner({ load }) {
  const styles = useStyles()
  const { t } = useWords()
  const { data: ad } = useOnce(load)
  if (!ad) return null
  return (
    <View role='complementary' aria-label={t(ad.titleKey)} style={styles.banner}>
      <Copy kind='label' tone='muted' maxFontSizeMultiplier={1.3}>
        {t(ad.titleKey)}
      </Copy>
      <Hint maxFontSizeMultiplier={1.3}>{t(ad.textKey)}</Hint>
    </View>
  )
}

/** Takes no room for Pro, or when the ad does not load. For Pro nothing is even requested. */
export const AdSlot = observer(function AdSlot({ load = loadLocalAd }) {
  return useStudio().pro.isPro ? null : <Banner load={load} />
})

const useStyles = themedStyles(colors => ({
  banner: {
    minHeight: 50,
    marginTop: 8,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.band,
  },
}))
