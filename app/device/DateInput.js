import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Platform, Pressable, StyleSheet, Text } from 'react-native'

import { localDate, noonOn } from '../../pottery/calendar.js'

/** The platform's own date picker. `value` is a calendar date and `text` is how it reads. */
export function DateInput({ label, value, text, onChange, locale, colors, boxStyle, textStyle }) {
  const picker = { mode: 'date', value: noonOn(value), onValueChange: (_, date) => onChange(localDate(date)) }

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display='compact'
        accessibilityLabel={label}
        locale={locale}
        themeVariant={colors.scheme}
        accentColor={colors.accent}
        style={styles.compact}
      />
    )
  }
  return (
    <Pressable
      role='button'
      aria-label={`${label}, ${text}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={[boxStyle, styles.box]}>
      <Text style={textStyle}>{text}</Text>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start', minHeight: 44 },
  box: { justifyContent: 'center' },
})
