import type { ReactElement } from 'react';
import {
  ListGroup,
  ListRow,
  Logo,
  Page,
  Section,
  Stack,
  Text,
  TopBar,
} from '../../components/common';
import { useServerConfig } from '../../hooks/data/useServerConfig';
import { useSettings } from '../../hooks/useSettings';
import { LinkRow } from './parts/LinkRow';

function LegalRows(): ReactElement | null {
  const { termsUrl, privacyUrl } = useServerConfig().data ?? {};
  if (!termsUrl && !privacyUrl) return null;
  return (
    <ListGroup>
      {termsUrl ? (
        <LinkRow icon="file-document-outline" label="Terms of use" url={termsUrl} />
      ) : null}
      {privacyUrl ? (
        <LinkRow icon="shield-lock-outline" label="Privacy policy" url={privacyUrl} />
      ) : null}
    </ListGroup>
  );
}

function Credits(): ReactElement {
  const { mapTiles } = useSettings();
  return (
    <Section title="Credits">
      <ListGroup>
        <LinkRow
          icon="map-marker-outline"
          label="Place names"
          description="Based on GeoNames, CC BY 4.0"
          url="https://www.geonames.org"
        />
        <LinkRow
          icon="earth"
          label="Time zone borders"
          description="© OpenStreetMap contributors, ODbL"
          url="https://www.openstreetmap.org/copyright"
        />
        {mapTiles && <ListRow icon="map-outline" label="Maps" description={mapTiles.attribution} />}
        <LinkRow
          icon="format-font"
          label="Inter typeface"
          description="The Inter Project Authors, OFL 1.1"
          url="https://github.com/rsms/inter"
        />
        <LinkRow
          icon="shape-outline"
          label="Material Design Icons"
          description="Pictogrammers, Apache 2.0"
          url="https://pictogrammers.com"
        />
      </ListGroup>
    </Section>
  );
}

export function AboutScreen(): ReactElement {
  const { version } = useSettings();
  return (
    <Page header={<TopBar title="About" />}>
      <Stack gap="xs" align="center">
        <Logo size={80} />
        <Text variant="headline">Unfurl</Text>
        <Text color="inkMuted" align="center">
          Find your yoga teacher and book your place.
        </Text>
        <Text variant="detail" color="inkMuted">
          Version {version}
        </Text>
      </Stack>
      <LegalRows />
      <Credits />
    </Page>
  );
}
