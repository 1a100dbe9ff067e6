import type { LegalDocument } from '@tarazu/domain/accounts';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { LegalSheet } from '#features/accounts';
import { useT } from '#i18n';
import { useLegal } from '#queries/accounts';
import { ListRow, Section, Text } from '#ui';

export function AboutSection(): ReactElement {
  const t = useT();
  const [shown, setShown] = useState<LegalDocument>();
  const grievanceContact = useLegal().data?.grievanceContact;
  return (
    <Section title={t('profile.about')}>
      <ListRow icon="file-text" title={t('profile.legal.terms')} onPress={() => setShown('terms')} />
      <ListRow icon="lock" title={t('profile.legal.privacy')} onPress={() => setShown('privacy')} />
      {!!grievanceContact && (
        <ListRow
          icon="mail"
          title={t('profile.grievances')}
          subtitle={
            <Text variant="caption" selectable>
              {grievanceContact}
            </Text>
          }
        />
      )}
      {shown && <LegalSheet document={shown} onClose={() => setShown(undefined)} />}
    </Section>
  );
}
