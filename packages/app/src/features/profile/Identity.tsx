import type { ReactElement } from 'react';

import { formatContact } from '@tarazu/domain/accounts';
import { usePlaceName } from '#features/catalogue';
import { useT } from '#i18n';
import { router, useUser } from '#state';
import { IconButton, Row, space, Stack, Text } from '#ui';

export function Identity(): ReactElement {
  const t = useT();
  const placeName = usePlaceName();
  const { name, roleType, state, district, contact } = useUser();
  return (
    <Row padded align="flex-start" style={{ paddingRight: space.xs }}>
      <Stack gap="none" grow>
        <Text variant="title">{name}</Text>
        <Text tone="muted">
          {t(`roles.${roleType}`)} · {placeName(state, district)}
        </Text>
        <Text tone="muted">{formatContact(contact ?? '')}</Text>
      </Stack>
      <IconButton icon="pencil" tone="accent" label={t('profile.edit')} onPress={() => router.open('EditProfile')} />
    </Row>
  );
}
