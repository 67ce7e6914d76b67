import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StaffUserDetail, WalletSummary } from '@/api/generated';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { AmountCard } from '@/components/wallet/AmountCard';
import { WithdrawalHoldNotice } from '@/components/wallet/WithdrawalHoldNotice';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getBangkokDate } from '@/utils/dates';

import { AccountIdentifiers } from './AccountIdentifiers';
import { StaffActionRow } from './StaffActionRow';

interface AccountProps {
  user: StaffUserDetail;
}

const RECENT_ACTION_COUNT = 3;

function AccountHeading({ user }: AccountProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, getDisplayName, joinDetails } = useFormatters();
  return (
    <AdaptiveRow leading={<Avatar user={user} size={64} />} style={styles.heading}>
      <Text variant="subtitle">{getDisplayName(user)}</Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          t(`admin.roles.${user.role}`),
          t(`common.languages.${user.language}`),
          t('admin.user.joined', {
            date: formatDate(getBangkokDate(user.createdAt), 'monthYear'),
          }),
        )}
      </Text>
    </AdaptiveRow>
  );
}

function ApplicationRow({ user }: AccountProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { teacherStatus, approvedName } = user;
  if (teacherStatus === null) return null;

  const isRenamed = approvedName !== null && approvedName !== user.name;
  return (
    <ListRow
      icon="school-outline"
      title={t('admin.user.application')}
      subtitle={isRenamed ? t('admin.user.approvedName', { name: approvedName }) : undefined}
      value={t(`admin.user.applicationStatuses.${teacherStatus}`)}
      onPress={
        user.deletedAt
          ? undefined
          : () => navigation.navigate('ApplicationReview', { teacherId: user.id })
      }
    />
  );
}

function WalletCard({ wallet }: { wallet: WalletSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht } = useFormatters();
  const { balanceSatang, spendableSatang, pendingSatang, withdrawalsInReviewSatang } = wallet;
  const lines = [
    spendableSatang < balanceSatang &&
      t('wallet.availableNow', { amount: formatExactBaht(spendableSatang) }),
    pendingSatang > 0 && t('wallet.pending.title', { amount: formatExactBaht(pendingSatang) }),
    withdrawalsInReviewSatang > 0 &&
      t('wallet.inReview', { amount: formatExactBaht(withdrawalsInReviewSatang) }),
  ].filter((line) => line !== false);

  return (
    <View style={styles.wallet}>
      <AmountCard label={t('admin.user.balance')} amountSatang={balanceSatang}>
        {lines.length > 0 && (
          <Text variant="caption" color="onDarkSecondary">
            {lines.join('\n')}
          </Text>
        )}
      </AmountCard>
      <WithdrawalHoldNotice heldUntil={wallet.withdrawalsHeldUntil} />
    </View>
  );
}

function PaymentsRow({ user }: AccountProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="qr-code-outline"
      title={t('finance.payments.title')}
      onPress={() => navigation.navigate('PaymentLookup', { payerId: user.id })}
    />
  );
}

function RecentActions({ user }: AccountProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (user.recentActions.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('admin.user.actions')}
        action={
          <Button
            variant="link"
            isCompact
            label={t('admin.user.allActions')}
            onPress={() => navigation.navigate('StaffLog', { userId: user.id })}
          />
        }
      />
      {user.recentActions.slice(0, RECENT_ACTION_COUNT).map((action) => (
        <StaffActionRow key={action.id} action={action} />
      ))}
    </>
  );
}

export function AccountOverview({ user }: AccountProps): ReactElement {
  return (
    <>
      <AccountHeading user={user} />
      <AccountIdentifiers user={user} />
      <ApplicationRow user={user} />
      <WalletCard wallet={user.wallet} />
      <PaymentsRow user={user} />
      <RecentActions user={user} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.sm },
  wallet: { gap: SPACING.md, marginTop: SPACING.lg },
});
