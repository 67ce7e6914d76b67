import type { TFunction } from 'i18next';

import type { ReceiptView } from '@/api/generated';

import type { DateFormatters } from './dateFormatters';
import { getBangkokDate } from './dates';
import type { NumberFormatters } from './numberFormatters';
import type { DocumentLine, PrintedDocument } from './printedDocuments';
import type { TextFormatters } from './textFormatters';

type Formatters = DateFormatters & NumberFormatters & TextFormatters;

export function sumRefundSatang({ lessons }: ReceiptView): number {
  return lessons.reduce((sum, lesson) => sum + lesson.refundSatang, 0);
}

function listFactLines(receipt: ReceiptView, t: TFunction, formatters: Formatters): DocumentLine[] {
  const { getDisplayName } = formatters;
  const { payer, teacher, paymentMethod, reference } = receipt;
  return [
    { label: t('payment.receipt.payer'), value: getDisplayName(payer) },
    teacher && { label: t('payment.receipt.teacher'), value: getDisplayName(teacher) },
    { label: t('payment.receipt.method'), value: t(`common.paymentMethods.${paymentMethod}`) },
    reference === null ? null : { label: t('payment.receipt.reference'), value: reference },
  ].filter((line) => line !== null);
}

function listAmountLines(
  receipt: ReceiptView,
  t: TFunction,
  formatters: Formatters,
): DocumentLine[] {
  const { formatDateTime, formatDuration, formatExactBaht, joinDetails } = formatters;
  const { lessons, subject, amountSatang, creditSatang, walletCreditSatang } = receipt;
  const lessonLines = lessons.map((lesson) => ({
    label: formatDateTime(lesson.startAt),
    detail: joinDetails(
      subject && t(`common.subjects.${subject}`),
      formatDuration(lesson.durationMin),
    ),
    value: formatExactBaht(lesson.amountSatang),
  }));
  const isForFees = receipt.purpose === 'debt_settlement';
  const otherAmounts = [
    {
      label: t(isForFees ? 'wallet.reasons.debt_settlement' : 'payment.receipt.part'),
      satang: lessons.length === 0 ? amountSatang - walletCreditSatang : 0,
    },
    { label: t('payment.receipt.credit'), satang: -creditSatang },
    { label: t('payment.receipt.toWallet'), satang: walletCreditSatang },
  ];
  return [
    ...lessonLines,
    ...otherAmounts
      .filter(({ satang }) => satang !== 0)
      .map(({ label, satang }) => ({ label, value: formatExactBaht(satang) })),
    { label: t('payment.receipt.total'), value: formatExactBaht(amountSatang), isTotal: true },
  ];
}

function listRefundLines({ lessons }: ReceiptView, formatters: Formatters): DocumentLine[] {
  return lessons
    .filter(({ refundSatang }) => refundSatang > 0)
    .map(({ startAt, refundSatang }) => ({
      label: formatters.formatDateTime(startAt),
      value: formatters.formatExactBaht(refundSatang),
    }));
}

/** The screen and the PDF show the same document. */
export function buildReceiptDocument(
  receipt: ReceiptView,
  t: TFunction,
  formatters: Formatters,
): PrintedDocument {
  const sections = [
    { lines: listFactLines(receipt, t, formatters) },
    { title: t('payment.receipt.items'), lines: listAmountLines(receipt, t, formatters) },
    { title: t('booking.price.learner.refund'), lines: listRefundLines(receipt, formatters) },
  ];
  return {
    title: t('payment.receipt.numbered', { number: receipt.number }),
    subtitle: t('common.dates.dateAndTime', {
      date: formatters.formatDate(getBangkokDate(receipt.createdAt), 'full'),
      time: formatters.formatTime(receipt.createdAt),
    }),
    sections: sections.filter(({ lines }) => lines.length > 0),
    footnote: t('payment.receipt.footnote'),
  };
}
