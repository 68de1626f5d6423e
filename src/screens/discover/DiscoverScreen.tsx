import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Page } from '../../components/common';
import { OfflineBar } from '../../components/data';
import { useAndroidBackHandler } from '../../hooks/useAndroidBackHandler';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { BrowseView } from './parts/browse/BrowseView';
import { DiscoverHeader } from './parts/DiscoverHeader';
import type { DiscoverView } from './parts/discoverView';
import { FilterChipRail } from './parts/filters/FilterChipRail';
import { ResultsMap } from './parts/map/ResultsMap';
import { ResultLists } from './parts/results/ResultLists';
import { useDiscoverSearch } from './parts/useDiscoverSearch';
import { useRecentSearches } from './parts/useRecentSearches';
import { DEFAULT_FILTERS } from './search/filters';
import type { SearchChanges } from './search/widening';

export function DiscoverScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { inputText, criteria, applyChanges } = useDiscoverSearch();
  const { saveSearch } = useRecentSearches();
  const [view, setView] = useState<DiscoverView>('browse');
  const [showsRecentSearches, setShowsRecentSearches] = useState(false);

  const endSearch = useCallback(() => {
    Keyboard.dismiss();
    applyChanges({ ...DEFAULT_FILTERS, text: '' });
    setShowsRecentSearches(false);
    setView('browse');
  }, [applyChanges]);
  useAndroidBackHandler(view === 'browse' ? null : endSearch);

  // Opening a result blurs the screen, and confirms the search as the return key does.
  useEffect(() => navigation.addListener('blur', confirmSearch));

  function confirmSearch(): void {
    Keyboard.dismiss();
    saveSearch(inputText);
  }

  function showResults(changes: SearchChanges): void {
    applyChanges(changes);
    setShowsRecentSearches(changes.text === '');
    if (view === 'browse') setView('events');
  }

  function showResultList(listView: DiscoverView): void {
    setShowsRecentSearches(false);
    setView(listView);
  }

  const header = (
    <>
      <DiscoverHeader
        view={view}
        text={inputText}
        onTextChange={text => showResults({ text })}
        onFocus={() => showResults({ text: inputText })}
        onSubmit={confirmSearch}
        onViewChange={setView}
        onEndSearch={endSearch}
      >
        <FilterChipRail
          view={view}
          criteria={criteria}
          onChange={showResults}
          onPlaceChange={place => applyChanges({ place })}
        />
      </DiscoverHeader>
      <OfflineBar />
    </>
  );

  return (
    <Page header={header} scroll={false}>
      {view === 'browse' && (
        <BrowseView criteria={criteria} onChange={showResults} onViewChange={setView} />
      )}
      {(view === 'events' || view === 'teachers') && (
        <ResultLists
          view={view}
          showsRecentSearches={showsRecentSearches}
          criteria={criteria}
          onChange={applyChanges}
          onViewChange={showResultList}
        />
      )}
      {view === 'map' && <ResultsMap criteria={criteria} onChange={applyChanges} />}
    </Page>
  );
}
