import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StaffPaymentClaim } from '@/api/generated';
import { UserRow } from '@/components/admin/UserRow';
import { SlipThumbnail } from '@/components/payment/SlipThumbnail';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { copyToClipboard } from '@/store/clipboard';

import { RecordedTransfers } from './TransferFields';

/** What staff look for in the bank statement, and what confirming it would do. */
export function ClaimDetails({ claim }: { claim: StaffPaymentClaim }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatExactBaht, formatLessonTitle, formatTimestamp, joinDetails } =
    useFormatters();
  const now = useNow();
  const { payment, booking, otherReferences, transferEffect } = claim;
  const purpose = booking
    ? joinDetails(
        formatLessonTitle(booking.subject, booking.teacher),
        formatDateTime(booking.startAt),
      )
    : t('finance.payments.purposes.debt_settlement');

  return (
    <Column gap="md">
      <UserRow user={payment.payer} subtitle={purpose} />
      <Row gap="md" isWrapping style={styles.evidence}>
        <SlipThumbnail slip={claim.slip} width={116} />
        <Column style={styles.facts}>
          <Text variant="caption" color="textSecondary">
            {t(claim.state === 'pending' ? 'finance.claims.lookFor' : 'finance.review.amount')}
          </Text>
          <Text variant="title">{formatExactBaht(claim.amountSatang)}</Text>
          <Row isWrapping>
            <Text variant="bodyStrong" selectable>
              {payment.reference}
            </Text>
            <IconButton
              icon="copy-outline"
              label={t('finance.claims.copy')}
              onPress={() => copyToClipboard(payment.reference, t('finance.claims.copied'))}
              style={styles.copyButton}
            />
          </Row>
          <Text variant="caption" color="textSecondary">
            {t('finance.claims.openedAt', { time: formatTimestamp(payment.createdAt, now) })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(claim.slip ? 'payment.claim.slipSentAt' : 'payment.claim.sentAt', {
              time: formatTimestamp(claim.createdAt, now),
            })}
          </Text>
          {claim.state === 'pending' && (
            <Badge
              tone={transferEffect === 'credits_wallet' ? 'warning' : 'success'}
              label={t(`finance.claims.effects.${transferEffect}`)}
              style={styles.effect}
            />
          )}
        </Column>
      </Row>
      {otherReferences.length > 0 && (
        <Text variant="caption" color="textSecondary" selectable>
          {t('finance.claims.otherReferences', { references: joinDetails(...otherReferences) })}
        </Text>
      )}
      <RecordedTransfers payment={payment} />
    </Column>
  );
}

const styles = StyleSheet.create({
  evidence: { alignItems: 'flex-start' },
  facts: { flexGrow: 1, flexBasis: 190 },
  copyButton: { marginVertical: -SPACING.sm },
  effect: { marginTop: SPACING.xs },
});
