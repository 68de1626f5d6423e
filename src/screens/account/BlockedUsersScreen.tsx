import type { PersonSummary } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { Button, Card, EmptyView, Page, TopBar } from '../../components/common';
import { OfflineBar, PagedListView } from '../../components/data';
import { BlockDialog } from '../../components/safety/BlockDialog';
import { PersonRow, PersonRowSkeleton } from '../../components/teachers/PersonRow';
import { useBlockedUsers } from '../../hooks/data/useSafety';
import { formatPersonName } from '../../utils/names';

interface BlockedUserCardProps {
  person: PersonSummary;
  onUnblock: (person: PersonSummary) => void;
}

function BlockedUserCard({ person, onUnblock }: BlockedUserCardProps): ReactElement {
  const name = formatPersonName(person);
  return (
    <Card padding="md">
      <PersonRow
        name={name}
        photoUrl={person.photoUrl}
        trailing={
          <Button
            label="Unblock"
            aria-label={`Unblock ${name}`}
            variant="secondary"
            compact
            onPress={() => onUnblock(person)}
          />
        }
      />
    </Card>
  );
}

export function BlockedUsersScreen(): ReactElement {
  const query = useBlockedUsers();
  const [selectedPerson, setSelectedPerson] = useState<PersonSummary | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog(person: PersonSummary): void {
    setSelectedPerson(person);
    setIsConfirming(true);
  }

  return (
    <Page
      scroll={false}
      header={
        <>
          <TopBar title="Blocked people" />
          <OfflineBar />
        </>
      }
    >
      <PagedListView
        query={query}
        data={query.data}
        keyExtractor={person => person.id}
        renderItem={({ item }) => <BlockedUserCard person={item} onUnblock={openDialog} />}
        skeleton={<PersonRowSkeleton count={3} />}
        empty={
          <EmptyView
            icon="shield-check-outline"
            title="You haven’t blocked anyone"
            message="To block someone, open the menu on their profile, event or message."
          />
        }
      />
      {selectedPerson && (
        <BlockDialog
          visible={isConfirming}
          action="unblock"
          person={selectedPerson}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
}
