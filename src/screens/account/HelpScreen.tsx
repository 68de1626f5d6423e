import type { ReactElement } from 'react';
import { ListGroup, Page, Section, TopBar } from '../../components/common';
import { useServerConfig } from '../../hooks/data/useServerConfig';
import { HelpEntryRow } from './parts/HelpEntryRow';
import { HELP_TOPICS } from './parts/helpTopics';
import { LinkRow } from './parts/LinkRow';

export function HelpScreen(): ReactElement {
  const supportEmail = useServerConfig().data?.supportEmail;
  return (
    <Page header={<TopBar title="Help" />}>
      {HELP_TOPICS.map(({ title, entries }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {entries.map(entry => (
              <HelpEntryRow key={entry.question} {...entry} />
            ))}
          </ListGroup>
        </Section>
      ))}
      {supportEmail ? (
        <Section title="Still need help?">
          <ListGroup>
            <LinkRow
              icon="email-outline"
              label="Write to us"
              description={supportEmail}
              url={`mailto:${supportEmail}`}
            />
          </ListGroup>
        </Section>
      ) : null}
    </Page>
  );
}
