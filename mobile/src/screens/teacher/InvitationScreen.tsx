import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { PngImage } from '@/adapters/files';
import type { PublicPageSetting, TeacherDetail } from '@/api/generated';
import { InvitationCard } from '@/components/invitation/InvitationCard';
import { PublicPageRow } from '@/components/invitation/PublicPageRow';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { RADIUS } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useSaveImageMutation } from '@/hooks/media/useSaveImage';
import { useTeacherQuery } from '@/hooks/search/useTeachers';
import { useProfileLink } from '@/hooks/teaching/useProfileLink';
import { usePublicPageQuery } from '@/hooks/teaching/usePublicPage';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { copyToClipboard } from '@/store/clipboard';

interface InvitationProps {
  teacher: TeacherDetail;
  page: PublicPageSetting;
}

const SKELETON = (
  <>
    <SkeletonBlock height={460} borderRadius={RADIUS.sheet} />
    <SkeletonRows rowCount={2} />
  </>
);
const VISIBLE_ID_LENGTH = 6;

function abbreviateUrl(url: string, teacherId: string): string {
  return url
    .replace(/^https?:\/\//, '')
    .replace(teacherId, `${teacherId.slice(0, VISIBLE_ID_LENGTH)}…`);
}

function Invitation({ teacher, page }: InvitationProps): ReactElement {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const { url, shareLink } = useProfileLink(teacher);
  const cardRef = useRef<View>(null);
  const canPublish = page.url !== null;
  const reach = canPublish && page.isEnabled ? 'worksAnywhere' : 'needsApp';

  async function captureCard(): Promise<PngImage> {
    const base64 = await captureRef(cardRef, { format: 'png', result: 'base64' });
    return { name: 'jangwa-profile.png', base64 };
  }
  const saveMutation = useSaveImageMutation(captureCard, t('teacher.invitation.saved'));

  return (
    <>
      <ScrollContent>
        {/* A collapsed view has no native view to capture. */}
        <View ref={cardRef} collapsable={false}>
          <InvitationCard teacher={teacher} url={url} />
        </View>
        <ListRow
          icon="link-outline"
          title={isolateText(abbreviateUrl(url, teacher.id))}
          subtitle={t(`teacher.invitation.${reach}`)}
          trailing={
            <IconButton
              icon="copy-outline"
              label={t('teacher.invitation.copy')}
              onPress={() => copyToClipboard(url, t('teacher.invitation.copied'))}
            />
          }
        />
        {canPublish && <PublicPageRow isEnabled={page.isEnabled} />}
      </ScrollContent>
      <Footer>
        <ButtonRow>
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('teacher.invitation.save')}
            isLoading={saveMutation.isPending}
            onPress={saveMutation.mutate}
          />
          <Button icon="share-outline" label={t('teacher.invitation.share')} onPress={shareLink} />
        </ButtonRow>
      </Footer>
    </>
  );
}

export function InvitationScreen(): ReactElement {
  const { t } = useTranslation();
  const teacherQuery = useTeacherQuery(useCurrentUser().id);
  const pageQuery = usePublicPageQuery();
  const query = {
    data: teacherQuery.data &&
      pageQuery.data && { teacher: teacherQuery.data, page: pageQuery.data },
    error: teacherQuery.error ?? pageQuery.error,
    refetch: () => Promise.all([teacherQuery.refetch(), pageQuery.refetch()]),
  };
  return (
    <Screen>
      <Header title={t('teacher.invitation.title')} />
      <QueryContent query={query} skeleton={SKELETON}>
        {(invitation) => <Invitation {...invitation} />}
      </QueryContent>
    </Screen>
  );
}
