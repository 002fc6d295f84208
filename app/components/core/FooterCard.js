import { StyleSheet } from 'react-native'

import { Card } from './Layout.js'

/** Floats at the foot of a page, above its content. */
export const FooterCard = props => <Card {...props} style={styles.floating} />

const styles = StyleSheet.create({
  floating: { marginTop: 8, padding: 10, boxShadow: '0 2px 10px rgba(0, 0, 0, 0.18)' },
})
