import type { TeacherProfileInput } from '@unfurl/contract';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Banner, Button, Card, IconDisc, Page, Row, Text } from '../../../components/common';
import { IconList } from '../../../components/forms/IconList';
import { useCurrentUser } from '../../../hooks/useSession';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { ProfilePhotoField } from './ProfilePhotoField';
import { TeacherFields } from './TeacherFields';
import { useProfileForm } from './useProfileForm';

const EMPTY_PROFILE = { bio: '', styles: [], primaryCity: '' };

const BENEFITS = [
  'Publish classes, workshops and retreats',
  'Take bookings, with no fee from Unfurl',
  'Build a following and keep in touch',
];

interface TeacherSetupFormProps {
  header: ReactNode;
  savedProfile: TeacherProfileInput | null;
}

function BenefitsCard(): ReactElement {
  return (
    <Card variant="tinted">
      <Row gap="md">
        <IconDisc icon="storefront-outline" size={44} solid />
        <Text role="heading" variant="heading">
          Open your studio
        </Text>
      </Row>
      <IconList items={BENEFITS} icon="check" color="brand" />
    </Card>
  );
}

export function TeacherSetupForm({ header, savedProfile }: TeacherSetupFormProps): ReactElement {
  const navigation = useStackNavigation();
  const { isTeacher, photoUrl } = useCurrentUser();
  const [isSaved, setIsSaved] = useState(false);
  const { form, saveAction, setIsUploading, discardDialog } = useProfileForm(
    { details: { photoUrl }, teacherProfile: savedProfile ?? EMPTY_PROFILE },
    () => setIsSaved(true),
  );

  // The Studio route exists only after the tabs have rendered with `isTeacher`.
  useEffect(() => {
    if (isSaved && isTeacher) navigation.popTo('Tabs', { screen: 'Studio' });
  }, [isSaved, isTeacher, navigation]);

  return (
    <Page header={header} footer={<Button label="Turn on teacher mode" {...saveAction} />}>
      {savedProfile ? (
        <Banner
          tone="brand"
          title="Welcome back"
          message="We kept your profile, followers and drafts."
        />
      ) : (
        <BenefitsCard />
      )}
      <ProfilePhotoField form={form} onUploadingChange={setIsUploading} />
      <TeacherFields form={form} />
      {discardDialog}
    </Page>
  );
}
