import type { ReactElement } from 'react';

import { useStore } from '@nanostores/react';

import { LANGUAGE_OPTIONS, useLanguage, useT } from '#i18n';
import { chooseLanguage } from '#queries/accounts';
import { $themeChoice, router, THEME_CHOICES } from '#state';
import { Divider, Field, ListRow, Section, Segmented, space, Stack } from '#ui';

export function SettingsSection(): ReactElement {
  const t = useT();
  const language = useLanguage();
  const theme = useStore($themeChoice);

  return (
    <Section title={t('profile.settings')}>
      <Stack padded style={{ paddingTop: space.xs }}>
        <Field label={t('profile.language')}>
          <Segmented
            label={t('profile.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={chooseLanguage}
          />
        </Field>
        <Field label={t('profile.theme')}>
          <Segmented
            label={t('profile.theme')}
            options={THEME_CHOICES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
            value={theme}
            onChange={$themeChoice.set}
          />
        </Field>
      </Stack>
      <Divider />
      <ListRow icon="wheat" title={t('home.title')} subtitle={t('home.hint')} onPress={() => router.open('MyCrops')} />
      <ListRow
        icon="bell"
        title={t('profile.alerts')}
        subtitle={t('profile.alertsHint')}
        onPress={() => router.open('AlertPreferences')}
      />
    </Section>
  );
}
