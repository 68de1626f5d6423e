import type { ReactElement, ReactNode } from 'react';
import { sizes } from '../../theme';
import { Avatar, Row, Skeleton, SkeletonGroup, Stack, Text, Touchable } from '../common';

const AVATAR_SIZE = sizes.touchTarget;

interface PersonRowProps {
  /** From `formatPersonName` or `formatTeacherName`. */
  name: string;
  photoUrl?: string | null;
  avatarSize?: number;
  /** A string becomes the muted line. An element, such as a pill, is rendered as it is. */
  subtitle?: ReactNode;
  onPress?: () => void;
  /** Rendered outside the pressable area, so it may be a button. */
  trailing?: ReactNode;
}

/** An avatar and a name, with no padding or background of its own. */
export function PersonRow({
  name,
  photoUrl,
  avatarSize = AVATAR_SIZE,
  subtitle,
  onPress,
  trailing,
}: PersonRowProps): ReactElement {
  const identity = (
    <Row gap="md">
      <Avatar name={name} photoUrl={photoUrl} size={avatarSize} />
      <Stack fill gap="none">
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="detail" color="inkMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Stack>
    </Row>
  );
  return (
    <Row>
      <Stack fill>
        {onPress ? (
          <Touchable feedback="row" onPress={onPress}>
            {identity}
          </Touchable>
        ) : (
          identity
        )}
      </Stack>
      {trailing}
    </Row>
  );
}

/** The shapes of one PersonRow, for use inside a SkeletonGroup. */
export function PersonPlaceholder(): ReactElement {
  return (
    <Row gap="md">
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius="pill" />
      <Stack fill gap="sm">
        <Skeleton width="55%" height={16} />
        <Skeleton width="35%" height={12} />
      </Stack>
    </Row>
  );
}

export function PersonRowSkeleton({ count = 6 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup count={count} gap="gutter">
      <PersonPlaceholder />
    </SkeletonGroup>
  );
}
