import type { ReactElement } from 'react';
import { EmptyView } from '../../../../components/common';
import { findTeacherWideningOption } from '../../search/widening';
import type { SearchPartProps } from '../discoverView';

export function NoTeachersView({ criteria, onChange }: SearchPartProps): ReactElement {
  const option = findTeacherWideningOption(criteria);
  return (
    <EmptyView
      icon="account-search-outline"
      title="No teachers match"
      message={
        criteria.text
          ? 'Check the spelling, or try part of their name.'
          : 'Nobody teaches this here yet.'
      }
      action={option && { label: option.label, onPress: () => onChange(option.changes) }}
    />
  );
}
