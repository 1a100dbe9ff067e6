import type { PagesSwitch } from '@tarazu/domain/pages';
import type { ReactElement } from 'react';

import { noop } from 'es-toolkit';
import { Linking } from 'react-native';

import { useLanguage, useT } from '#i18n';
import { serverUrl } from '#platform/settings';
import { setPagesOpen, usePagesSwitch } from '#queries/publicPages';
import { Button, Screen, ScreenFor, Section, SwitchRow, Text, useAction } from '#ui';

function PublicPagesView({ isOpen }: PagesSwitch): ReactElement {
  const t = useT();
  const frontPage = `${serverUrl}/${useLanguage()}/`;
  const set = useAction(setPagesOpen);
  return (
    <Screen
      footer={
        isOpen && (
          <Button
            variant="secondary"
            icon="link"
            label={t('sharing.pages.visit')}
            onPress={() => Linking.openURL(frontPage).catch(noop)}
          />
        )
      }
    >
      <SwitchRow
        label={t('sharing.pages.isOpen')}
        hint={t(isOpen ? 'sharing.pages.whileOpen' : 'sharing.pages.whileClosed')}
        value={set.isPending ? set.variables : isOpen}
        onChange={(value) => set.mutate(value)}
      />
      {(['shown', 'hidden'] as const).map((part) => (
        <Section key={part} title={t(`sharing.pages.${part}`)} padded>
          <Text>{t(`sharing.pages.${part}Hint`)}</Text>
        </Section>
      ))}
    </Screen>
  );
}

export default function PublicPagesScreen(): ReactElement {
  return <ScreenFor query={usePagesSwitch()}>{(pages) => <PublicPagesView {...pages} />}</ScreenFor>;
}
