import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { Screen, Stack, SwitchRow, Text } from '#ui';
import { useBookId } from '../members/choice';
import { TOOLS } from './registry';
import { switchTool, useIsToolOn } from './tool';

export default function ToolsScreen(): ReactElement {
  const t = useT();
  const bookId = useBookId();
  const isOn = useIsToolOn();
  return (
    <Screen width="narrow">
      {TOOLS.map((tool) => (
        <SwitchRow
          key={tool.name}
          label={t(tool.title)}
          hint={t(tool.hint)}
          value={isOn(tool)}
          onChange={(value) => switchTool(bookId, tool, value)}
        />
      ))}
      <Stack padded>
        <Text variant="caption">{t('tools.nothingLost')}</Text>
      </Stack>
    </Screen>
  );
}
