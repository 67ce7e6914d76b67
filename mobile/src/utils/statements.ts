import type { StatementAmounts, StatementLine } from '@/api/generated';
import type { Formatters } from '@/hooks/ui/useFormatters';
import { i18n } from '@/locales/i18n';

import { SATANG_PER_BAHT } from './amounts';
import type { CsvCell } from './csv';
import { getBangkokDate } from './dates';
import type { DocumentLine } from './printedDocuments';

export interface StatementPeriod {
  year: number;
  /** From 1. Without it, the period is the whole year. */
  month?: number;
}

const AMOUNT_NAMES = ['prepaid', 'cashCollected', 'fee', 'earned', 'withdrawn'] as const;
const TEXT_COLUMN_NAMES = ['date', 'type', 'subject', 'student', 'lessonDate'] as const;

type AmountName = (typeof AMOUNT_NAMES)[number];

/** The fee is negated, so that the first three amounts add up to the fourth. */
function getSignedSatang(amounts: StatementAmounts, name: AmountName): number {
  return name === 'fee' ? -amounts.feeSatang : amounts[`${name}Satang`];
}

export function getStatementFileName({ year, month }: StatementPeriod, extension: string): string {
  const monthSuffix = month ? `-${String(month).padStart(2, '0')}` : '';
  return `jangwa-statement-${year}${monthSuffix}.${extension}`;
}

export function listTotalLines(totals: StatementAmounts, formatters: Formatters): DocumentLine[] {
  return AMOUNT_NAMES.map((name) => ({
    label: i18n.t(`wallet.statement.amounts.${name}`),
    value: formatters.formatExactBaht(getSignedSatang(totals, name)),
    isTotal: name === 'earned',
  }));
}

export function describeStatementLine(line: StatementLine, formatters: Formatters): DocumentLine {
  const { formatBaht, formatDate, formatExactBaht, getDisplayName, joinDetails } = formatters;
  const { reason, booking, amounts } = line;
  const reasonLabel = i18n.t(`wallet.reasons.${reason}`);
  const date = formatDate(getBangkokDate(line.createdAt), 'dayMonth');
  if (!booking) {
    return { label: reasonLabel, detail: date, value: formatExactBaht(-amounts.withdrawnSatang) };
  }
  return {
    label: joinDetails(
      getDisplayName(booking.otherUser),
      i18n.t(`common.subjects.${booking.subject}`),
    ),
    detail: joinDetails(
      date,
      reason !== 'lesson_earning' && reasonLabel,
      amounts.cashCollectedSatang > 0 &&
        i18n.t('wallet.inCash', { amount: formatBaht(amounts.cashCollectedSatang) }),
      amounts.feeSatang > 0 &&
        i18n.t('wallet.statement.lineFee', { amount: formatBaht(amounts.feeSatang) }),
    ),
    value: formatExactBaht(amounts.earnedSatang),
  };
}

/** It has no row of totals, so that the sum of a column is the statement's total. */
export function buildStatementTable(lines: StatementLine[]): CsvCell[][] {
  const headings = [
    ...TEXT_COLUMN_NAMES.map((name) => i18n.t(`wallet.statement.columns.${name}`)),
    ...AMOUNT_NAMES.map((name) => `${i18n.t(`wallet.statement.amounts.${name}`)} (THB)`),
  ];
  const rows = lines.map(({ createdAt, reason, booking, amounts }) => [
    getBangkokDate(createdAt),
    i18n.t(`wallet.reasons.${reason}`),
    booking ? i18n.t(`common.subjects.${booking.subject}`) : '',
    { userText: booking?.otherUser.name ?? '' },
    booking ? getBangkokDate(booking.startAt) : '',
    ...AMOUNT_NAMES.map((name) => getSignedSatang(amounts, name) / SATANG_PER_BAHT),
  ]);
  return [headings, ...rows];
}
