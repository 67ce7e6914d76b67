import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatementAmounts } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footer } from '@/components/ui/Footer';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useSharePdfMutation } from '@/hooks/media/useSharePdf';
import { useShareSpreadsheetMutation } from '@/hooks/money/useStatements';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getBangkokDate } from '@/utils/dates';
import type { PrintedDocument } from '@/utils/printedDocuments';
import { getStatementFileName, listTotalLines, type StatementPeriod } from '@/utils/statements';

interface StatementFooterProps {
  period: StatementPeriod;
  periodName: string;
  totals: StatementAmounts;
  /** Follows the totals in the PDF. */
  breakdown: PrintedDocument['sections'][number];
}

export function StatementFooter({
  period,
  periodName,
  totals,
  breakdown,
}: StatementFooterProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const formatters = useFormatters();
  const spreadsheetMutation = useShareSpreadsheetMutation();
  const pdfMutation = useSharePdfMutation();

  function sharePdf(): void {
    const lessonCount = t('wallet.statement.lessonCount', { count: totals.lessonCount });
    const date = formatters.formatDate(getBangkokDate(Date.now()), 'full');
    pdfMutation.mutate({
      name: getStatementFileName(period, 'pdf'),
      document: {
        title: t('wallet.statement.documentTitle'),
        subtitle: formatters.joinDetails(user.name, periodName, lessonCount),
        sections: [{ lines: listTotalLines(totals, formatters) }, breakdown],
        footnote: t('wallet.statement.footnote', { date }),
      },
    });
  }

  return (
    <Footer>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="grid-outline"
          label={t('wallet.statement.spreadsheet')}
          requiresNetwork
          isLoading={spreadsheetMutation.isPending}
          onPress={() => spreadsheetMutation.mutate(period)}
        />
        {/* The PDF carries today's date, so it is not made from an offline copy. */}
        <Button
          icon="document-text-outline"
          label={t('wallet.statement.pdf')}
          requiresNetwork
          isLoading={pdfMutation.isPending}
          onPress={sharePdf}
        />
      </ButtonRow>
    </Footer>
  );
}
