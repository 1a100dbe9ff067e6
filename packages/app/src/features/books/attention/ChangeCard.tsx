import type { ReactElement, ReactNode } from 'react';

import { View } from 'react-native';

import { Card, Stack, Text } from '#ui';

interface ChangeCardProps {
  title: string;
  /** Why the change has not been made. */
  reason: string | undefined;
  children: ReactNode;
}

export function ChangeCard({ title, reason, children }: ChangeCardProps): ReactElement {
  return (
    <Card rail="warning">
      <Stack>
        <View>
          <Text variant="heading">{title}</Text>
          <Text variant="label" tone="warning">
            {reason}
          </Text>
        </View>
        {children}
      </Stack>
    </Card>
  );
}
