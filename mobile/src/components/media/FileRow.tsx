import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING, TINTS } from '@/constants/theme';

interface FileRowProps extends PropsWithChildren {
  name: string;
  /** Artwork, or an image that fills its parent. */
  preview: ReactNode;
  tint?: keyof typeof TINTS;
  action?: ReactNode;
  onRemove: () => void;
}

export const FILE_ARTWORK_SIZE = 36;

/** The card of one file of a form. `children` show its status. */
export function FileRow({
  name,
  preview,
  tint = 'lemon',
  action,
  onRemove,
  children,
}: FileRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <AdaptiveRow
        isFlexible
        trailing={action}
        leading={
          <View aria-hidden style={[styles.preview, { backgroundColor: TINTS[tint] }]}>
            {preview}
          </View>
        }
      >
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        {children}
      </AdaptiveRow>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('media.upload.remove', { name })}
        onPress={onRemove}
      />
    </Card>
  );
}

export function UploadedStatus(): ReactElement {
  const { t } = useTranslation();

  return (
    <Row gap="xs">
      <Icon name="checkmark-circle" size={16} color="success" />
      <Text variant="caption" color="textSecondary">
        {t('media.upload.done')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    paddingEnd: SPACING.xs,
  },
  preview: {
    width: 72,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
  },
});
