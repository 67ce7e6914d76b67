import { create } from 'zustand';

import type { PaymentDue } from '@/api/generated';
import { i18n } from '@/locales/i18n';

import { requestConfirmation } from './confirmation';

interface WalletChoice {
  applyWalletCredit: boolean;
  /** The credit that paying would spend. */
  creditSatang: number;
  /** What the QR would ask for. */
  dueSatang: number;
}

/** The "Use wallet" switches, by booking id. The server learns of one when the learner pays. */
const useWalletChoiceStore = create<Partial<Record<string, boolean>>>(() => ({}));

export function setWalletChoice({ bookingId }: PaymentDue, applyWalletCredit: boolean): void {
  useWalletChoiceStore.setState({ [bookingId]: applyWalletCredit });
}

export function useWalletChoice(paymentDue: PaymentDue): WalletChoice {
  const { bookingId, dueWithWalletSatang, dueWithoutWalletSatang } = paymentDue;
  const choice = useWalletChoiceStore((choices) => choices[bookingId]);
  const applyWalletCredit = choice ?? paymentDue.applyWalletCredit;
  const dueSatang = applyWalletCredit ? dueWithWalletSatang : dueWithoutWalletSatang;
  return { applyWalletCredit, creditSatang: dueWithoutWalletSatang - dueSatang, dueSatang };
}

export function confirmWalletPayment(amount: string, onConfirm: () => void): void {
  requestConfirmation({
    title: i18n.t('payment.due.confirmTitle', { amount }),
    message: i18n.t('payment.due.confirmMessage'),
    confirmLabel: i18n.t('booking.actions.pay', { amount }),
    onConfirm,
  });
}
