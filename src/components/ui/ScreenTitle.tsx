import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { sizes } from '../../theme/tokens'
import { Row } from './Layout'
import { Text } from './Text'

type ScreenTitleProps = { title: string; accessory?: ReactNode }

export function ScreenTitle({ title, accessory }: ScreenTitleProps): ReactNode {
  return (
    <Row wrap gap="sm" justify="space-between" style={styles.row}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {accessory}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, alignContent: 'center' }
})
