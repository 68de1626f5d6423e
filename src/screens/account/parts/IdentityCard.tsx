import type { User } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Avatar, Button, Card, FactRow, Row, Stack, Text } from '../../../components/common';
import { StyleTagList } from '../../../components/styles/StyleTag';
import { formatCount } from '../../../utils/numbers';
import { joinParts } from '../../../utils/text';

const AVATAR_SIZE = 72;

interface IdentityCardProps {
  user: User;
  onEdit: () => void;
}

export function IdentityCard({ user, onEdit }: IdentityCardProps): ReactElement {
  const { teacher } = user;
  const yogaStyles = teacher?.styles ?? user.styles;
  const summary = teacher
    ? joinParts([teacher.primaryCity, formatCount(teacher.followerCount, 'follower')])
    : user.homeName;
  return (
    <Card gap="lg">
      <Row gap="lg">
        <Avatar name={user.displayName} photoUrl={user.photoUrl} size={AVATAR_SIZE} />
        <Stack fill gap="xxs">
          <Text role="heading" variant="price" numberOfLines={2}>
            {user.displayName}
          </Text>
          <FactRow icon="email-outline" text={user.email} numberOfLines={1} />
          {summary ? <FactRow icon="map-marker-outline" text={summary} /> : null}
        </Stack>
      </Row>
      {yogaStyles.length > 0 && <StyleTagList yogaStyles={yogaStyles} />}
      <Button
        label="Edit profile"
        icon="pencil-outline"
        variant="secondary"
        compact
        onPress={onEdit}
      />
    </Card>
  );
}
