import type { Teacher } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { SafetyMenu } from '../../../../components/safety/SafetyMenu';
import { ShareButton } from '../../../../components/sharing/ShareButton';
import { formatTeacherName } from '../../../../utils/names';

interface TeacherActionsProps {
  teacher: Teacher;
  variant: 'plain' | 'raised';
}

export function TeacherActions({ teacher, variant }: TeacherActionsProps): ReactElement {
  const name = formatTeacherName(teacher);
  return (
    <>
      <ShareButton collection="teachers" id={teacher.id} title={name} variant={variant} />
      <SafetyMenu
        person={teacher}
        isBlocked={teacher.blocked}
        reportTarget={{ targetType: 'teacher', targetId: teacher.id }}
        variant={variant}
      />
    </>
  );
}
