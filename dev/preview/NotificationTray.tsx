import { useEffect, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { BrandMark } from '../../src/components/BrandMark'
import { Button } from '../../src/components/ui/Button'
import { Card } from '../../src/components/ui/Card'
import { Column, Row } from '../../src/components/ui/Layout'
import { Text } from '../../src/components/ui/Text'
import { spacing } from '../../src/theme/tokens'
import type { FakeNotifications } from '../../test/fakeNotifications'

/** Stands in for the system's notification shade. */
export function NotificationTray({
  notifications
}: {
  notifications: FakeNotifications
}): ReactNode {
  const { displayed } = useStore(notifications.system)

  useEffect(() => {
    const timer = setInterval(notifications.deliverDueNotifications, 1000)
    return () => clearInterval(timer)
  }, [notifications])

  return (
    <SafeAreaView edges={['top']} style={styles.tray}>
      {displayed.map((notification) => (
        <Card key={notification.id} style={styles.notification}>
          <Row gap="md">
            <Column>
              <BrandMark size={40} />
            </Column>
            <Column fill>
              <Text variant="smallBold">{notification.title}</Text>
              <Text variant="small">{notification.body}</Text>
            </Column>
          </Row>
          <Row wrap>
            {notification.actions.map(({ id, title }) => (
              <Button
                key={id}
                variant="text"
                label={title}
                onPress={() => notifications.pressAction(notification, id)}
              />
            ))}
          </Row>
        </Card>
      ))}
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  tray: { position: 'absolute', top: 0, left: 0, right: 0 },
  notification: {
    margin: spacing.sm,
    paddingBottom: spacing.xs,
    gap: 0,
    boxShadow: '0 8px 32px #00000066'
  }
})
