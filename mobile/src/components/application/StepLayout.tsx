import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footer } from '@/components/ui/Footer';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTeacherApplicationQuery } from '@/hooks/teaching/useTeacherApplication';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import {
  APPLICATION_STEPS,
  type ApplicationStep,
  useApplicationDraftStore,
} from '@/store/applicationDraft';

import { RejectionReminder } from './RejectionReminder';

interface StepLayoutProps extends PropsWithChildren {
  step: ApplicationStep;
  footer: ReactNode;
}

/** "Step 3 of 4", for the screen's header. */
export function StepPosition(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = useApplicationDraftStore(({ step }) => APPLICATION_STEPS.indexOf(step) + 1);

  return (
    <Text variant="caption" color="textSecondary" style={styles.position}>
      {t('application.stepPosition', { position, total: APPLICATION_STEPS.length })}
    </Text>
  );
}

export function StepLayout({ step, footer, children }: StepLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepIndex = APPLICATION_STEPS.indexOf(step);
  const title = t(`application.steps.${step}.title`);
  const isEditingSentApplication = Boolean(useTeacherApplicationQuery().data);
  const subtitle = isEditingSentApplication
    ? t('application.unsent.application')
    : t(`application.steps.${step}.subtitle`);
  useAnnouncement(title);

  return (
    <>
      <Row style={styles.progress}>
        {APPLICATION_STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </Row>
      <ScrollContent>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary">{subtitle}</Text>
        <RejectionReminder />
        {children}
      </ScrollContent>
      <Footer>{footer}</Footer>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { flexShrink: 1 },
  progress: { gap: 6, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  reachedSegment: { backgroundColor: colors.accent },
  title: { marginTop: SPACING.md },
}));
