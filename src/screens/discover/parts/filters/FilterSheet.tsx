import { useState, type ReactElement } from 'react';
import { Button, Field, Sheet } from '../../../../components/common';
import { PlaceField } from '../../../../components/places/PlaceField';
import { useEventCount } from '../../../../hooks/data/useSearch';
import { DEFAULT_FILTERS, type FilterChanges, type FilterName } from '../../search/filters';
import { FILTER_TITLES, formatEventCount } from '../../search/labels';
import { buildEventQuery, type SearchCriteria } from '../../search/queries';
import type { DiscoverView, SearchPartProps } from '../discoverView';
import { FilterControl } from './FilterControl';

interface FilterSheetProps extends SearchPartProps {
  visible: boolean;
  view: DiscoverView;
  editedFilter: FilterName | 'all';
  onClose: () => void;
}

interface ShowEventsButtonProps {
  criteria: SearchCriteria;
  onPress: () => void;
}

function ShowEventsButton({ criteria, onPress }: ShowEventsButtonProps): ReactElement {
  const { data: eventCount } = useEventCount(buildEventQuery(criteria));
  const countLabel = eventCount ? formatEventCount(eventCount) : 'events';
  const label = eventCount?.count === 0 ? 'No matches · see options' : `Show ${countLabel}`;
  return <Button label={label} onPress={onPress} />;
}

function AllFilterFields(props: SearchPartProps): ReactElement {
  const { criteria, onChange } = props;

  function renderField(name: FilterName): ReactElement {
    return (
      <Field label={FILTER_TITLES[name]}>
        <FilterControl name={name} {...props} />
      </Field>
    );
  }

  return (
    <>
      <PlaceField
        label="Search near"
        placeholder="Anywhere"
        clearLabel="Anywhere"
        value={criteria.place}
        onChange={place => onChange({ place })}
      />
      {criteria.place && renderField('radiusKm')}
      <FilterControl name="includeOnline" {...props} />
      {renderField('dates')}
      {renderField('styles')}
      {renderField('types')}
      {criteria.place && renderField('sort')}
    </>
  );
}

/** Edits a draft of one filter or of all. Closing it without the footer button discards the draft. */
export function FilterSheet({
  visible,
  view,
  editedFilter,
  criteria,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const [draftChanges, setDraftChanges] = useState<FilterChanges>({});
  const draftProps: SearchPartProps = {
    criteria: { ...criteria, ...draftChanges },
    onChange: changes => setDraftChanges({ ...draftChanges, ...changes }),
  };
  const isEditingAll = editedFilter === 'all';
  const resetChanges = isEditingAll
    ? DEFAULT_FILTERS
    : { [editedFilter]: DEFAULT_FILTERS[editedFilter] };

  function applyDraft(): void {
    onChange(draftChanges);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={isEditingAll ? 'Filters' : FILTER_TITLES[editedFilter]}
      action={{
        label: isEditingAll ? 'Clear all' : 'Reset',
        onPress: () => draftProps.onChange(resetChanges),
      }}
      footer={
        view === 'teachers' ? (
          <Button label="Show teachers" onPress={applyDraft} />
        ) : (
          <ShowEventsButton criteria={draftProps.criteria} onPress={applyDraft} />
        )
      }
      onClose={onClose}
      onClosed={() => setDraftChanges({})}
    >
      {isEditingAll ? (
        <AllFilterFields {...draftProps} />
      ) : (
        <FilterControl name={editedFilter} {...draftProps} />
      )}
    </Sheet>
  );
}
