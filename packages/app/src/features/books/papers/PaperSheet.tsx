import type { PageSize, Paper, WordedPaper } from '@tarazu/domain/papers';
import type { ReactElement } from 'react';
import type { Words } from '#i18n';
import type { PdfMaker } from '#platform/pdf';

import { useStore } from '@nanostores/react';
import { compact } from 'es-toolkit';

import { chatText, wordPaper } from '@tarazu/domain/papers';
import { joinFacts, LANGUAGE_OPTIONS, useT } from '#i18n';
import { loadPdfMaker } from '#platform/pdf';
import { shareFile } from '#platform/share';
import { useLazyCode } from '#queries/lazyCode';
import { useWordsIn } from '#queries/words';
import { router } from '#state';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  InBatches,
  QueryView,
  Row,
  Segmented,
  Sheet,
  Stack,
  Text,
  useShareFile,
  useShareText,
} from '#ui';
import { useBooks } from '../hooks';
import { $messageLanguage, $paperForm, PAPER_FORMS, useMessageLanguage } from './choices';
import { useFirm, useLetterhead } from './useFirm';

interface PdfButtonProps {
  title: string;
  papers: WordedPaper[];
  size: PageSize;
}

function PdfButton({ title, papers, size }: PdfButtonProps): ReactElement {
  const t = useT();
  const maker = useLazyCode('pdf', loadPdfMaker);
  const [first, second] = papers;
  const naming = second ? [title, first?.references.at(-1)] : [first?.title, first?.party?.name, first?.references[0]];
  const name = compact(naming).join(' ').replaceAll('/', '-');

  const share = useShareFile(async (makePdf: PdfMaker) =>
    shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', bytes: await makePdf(name, papers, size) }),
  );
  const button = { icon: 'printer', label: t('papers.sheet.pdf', { count: papers.length }) } as const;
  return (
    <QueryView query={maker} skeleton={<Button {...button} busy />}>
      {(makePdf) => <Button {...button} busy={share.isPending} onPress={() => share.mutate(makePdf)} />}
    </QueryView>
  );
}

/** Each goes to its own party, so there is no way to send them all as one message. */
function PaperList({ papers }: { papers: WordedPaper[] }): ReactElement {
  const t = useT();
  const share = useShareText();
  return (
    <Stack gap="xs">
      {papers.map((paper, index) => {
        const name = paper.party?.name ?? paper.title;
        return (
          <Row key={index}>
            <Stack grow gap="none">
              <Text>{name}</Text>
              <Text variant="caption" tone="muted">
                {joinFacts(...paper.references, paper.stamp)}
              </Text>
            </Stack>
            <Text bold>{paper.total[1]}</Text>
            <IconButton
              icon="message-square"
              label={t('papers.sheet.shareOne', { name })}
              onPress={() => share.mutate(chatText(paper))}
            />
          </Row>
        );
      })}
    </Stack>
  );
}

export interface PaperSheetProps {
  title: string;
  /** It is given the words of the paper's language, which need not be the screen's. */
  describe: (words: Words) => Paper | Paper[];
  onClose: () => void;
}

/** Offers one paper, or a day's, as a PDF or a message, in the language and form last chosen. */
export function PaperSheet({ title, describe, onClose }: PaperSheetProps): ReactElement {
  const t = useT();
  const firm = useFirm();
  const isOwner = useBooks().role === 'owner';
  const lacksLetterhead = !useLetterhead();
  const language = useMessageLanguage();
  const wording = useWordsIn(language);
  const share = useShareText(onClose);

  const words = wording.data;
  const papers = words ? [describe(words)].flat().map((paper) => wordPaper(paper, firm, words.language)) : [];
  const message = papers[0] && papers.length === 1 ? chatText(papers[0]) : undefined;
  const chosen = useStore($paperForm) ?? 'chat';
  const form = chosen === 'chat' && papers.length > 1 ? 'a4' : chosen;
  const forms = PAPER_FORMS.filter((value) => value !== 'chat' || papers.length <= 1);

  const action =
    form === 'chat'
      ? message && <Button icon="share-2" label={t('common.share')} onPress={() => share.mutate(message)} />
      : papers.length > 0 && <PdfButton title={title} papers={papers} size={form} />;

  return (
    <Sheet title={title} onClose={onClose} footer={action}>
      <Segmented
        label={t('papers.sheet.form')}
        options={forms.map((value) => ({ value, label: t(`papers.sheet.forms.${value}`) }))}
        value={form}
        onChange={(value) => $paperForm.set(value)}
      />
      <Segmented
        label={t('papers.sheet.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(value) => $messageLanguage.set(value)}
      />
      {isOwner && lacksLetterhead && form !== 'chat' && (
        <Button
          compact
          variant="plain"
          icon="plus"
          label={t('papers.sheet.addLetterhead')}
          onPress={() => router.open('Letterhead')}
        />
      )}
      <QueryView query={wording}>
        {() => {
          if (papers.length === 0) return <EmptyState icon="printer" title={t('papers.sheet.none')} />;
          if (!message) return <InBatches items={papers}>{(shown) => <PaperList papers={shown} />}</InBatches>;
          return (
            <Card>
              <Text selectable testID="message">
                {message}
              </Text>
            </Card>
          );
        }}
      </QueryView>
    </Sheet>
  );
}
