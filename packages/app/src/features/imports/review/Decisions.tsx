import type { ImportReport, PriceImportDetail } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';
import type { DraftAnswers } from '#queries/imports';

import { SEVERAL_STATES } from '@tarazu/domain/imports';
import { isAdmin, isStaff } from '#features';
import { useCommodityName, usePlaceName } from '#features/catalogue';
import { joinFacts, useT } from '#i18n';
import { router, useUser } from '#state';
import { ListRow, SwitchRow } from '#ui';
import { counted } from '../wording';

interface DecisionsProps {
  record: PriceImportDetail;
  report: ImportReport;
  draft: DraftAnswers;
}

/** What the analyst can still decide about a draft. Each row shows only if the file calls for it. */
export function Decisions({ record, report, draft: { answers, answer } }: DecisionsProps): ReactElement {
  const t = useT();
  const user = useUser();
  const mayCreate = isAdmin(user);
  const mayMatch = isStaff(user);
  const commodityName = useCommodityName();
  const placeName = usePlaceName();
  const importId = record.id;

  const unused = record.reading.columns.flatMap(({ role, heading }) => (role === 'ignore' && heading) || []);
  const reading = joinFacts(
    answers.commodityId && commodityName(answers.commodityId),
    answers.state !== SEVERAL_STATES && placeName(answers.state),
    answers.priceUnit && t(`perUnit.${answers.priceUnit}`),
    unused.length > 0 && t('imports.reading.unused', { columns: unused.join(', ') }),
  );
  const created = joinFacts(
    report.createdMandis > 0 && t('imports.names.newMandis', counted(report.createdMandis)),
    report.createdCommodities > 0 && t('imports.names.newCommodities', counted(report.createdCommodities)),
  );

  return (
    <>
      {report.unknownNames > 0 && (
        <ListRow
          icon="triangle-alert"
          tone="warning"
          title={t('imports.names.unknown', counted(report.unknownNames))}
          subtitle={t(mayMatch ? 'imports.names.unknownHint' : 'desk.preview.namesNeedStaff')}
          onPress={mayMatch ? () => router.open('ImportNames', { importId }) : undefined}
        />
      )}
      {(answers.createMissing || (mayCreate && report.unknownNames > 0)) && (
        <SwitchRow
          label={t('imports.names.createAll')}
          value={!!answers.createMissing}
          onChange={(createMissing) => answer({ createMissing })}
        />
      )}
      {!!created && (
        <ListRow
          icon="plus"
          title={created}
          subtitle={answers.createMissing && t('imports.names.createdHint')}
          onPress={() => router.open('ImportNames', { importId })}
        />
      )}
      {report.typed > 0 && (
        <SwitchRow
          label={t('desk.preview.replaceTyped')}
          hint={t('desk.preview.typed', counted(report.typed))}
          value={!!answers.replaceTyped}
          onChange={(replaceTyped) => answer({ replaceTyped })}
        />
      )}
      {report.regraded > 0 && (
        <SwitchRow
          label={t('desk.preview.addGrades')}
          hint={t('desk.preview.regraded', counted(report.regraded))}
          value={answers.otherGrades === 'add'}
          onChange={(adds) => answer({ otherGrades: adds ? 'add' : 'replace' })}
        />
      )}
      {report.converted > 0 && (
        <ListRow
          icon="scale"
          title={t('desk.preview.converted', counted(report.converted))}
          onPress={() => router.open('QuotedUnits')}
        />
      )}
      {report.zeroBounds > 0 && (
        <SwitchRow
          label={t('imports.zero.label')}
          hint={t('imports.rowCount', counted(report.zeroBounds))}
          value={!!answers.modalForZero}
          onChange={(modalForZero) => answer({ modalForZero })}
        />
      )}
      {mayMatch && report.rememberedNames > 0 && (
        <ListRow
          icon="link"
          title={t('imports.names.remembered', counted(report.rememberedNames))}
          onPress={() => router.open('ImportNames', { importId, group: 'remembered' })}
        />
      )}
      <ListRow
        icon="sliders-horizontal"
        title={t('imports.reading.title')}
        subtitle={reading}
        onPress={() => router.open('ImportReading', { importId })}
      />
    </>
  );
}
