import { listContacts, revokeGrant } from '@organizer/core/api/contacts';
import { getPlan, revokeAllGrants } from '@organizer/core/api/plan';
import { useHandoverChange, useServerData } from '../../data/server-data';
import { Card, Rows } from '../../ui/card';
import { Banner } from '../../ui/status';
import { Text } from '../../ui/text';
import { DangerButton } from '../shell/danger-button';
import { dateOfInstant } from '../shell/formats';
import { LinkRow } from '../shell/link-row';

const NO_TAKING_BACK =
  'The link stops working at once. Anything already seen or downloaded cannot be taken back.';

/** What happened while the owner was away. */
export function ReturnNotice() {
  const returnedFrom = useServerData(getPlan).data?.returnedFrom;
  const contacts = useServerData(listContacts).data?.contacts ?? [];
  const [revoke, revokeAll] = [useHandoverChange(revokeGrant), useHandoverChange(revokeAllGrants)];
  return (
    <>
      {returnedFrom === 'warning' && (
        <Banner
          icon="confirmed"
          tone="accent"
          lead="Welcome back."
          text="Your visit stopped the release before anything went out."
        />
      )}
      {returnedFrom === 'request' && (
        <Banner
          icon="confirmed"
          tone="accent"
          lead="A contact asked early."
          text="Your visit ended their request, and nothing went out. The history says who it was."
        />
      )}
      {returnedFrom === 'released' && (
        <Banner
          icon="warning"
          tone="warn"
          lead="Welcome back."
          text="Your handover was released while you were away. No new codes will be sent."
        />
      )}
      {returnedFrom === 'released' && (
        <Rows>
          <LinkRow
            icon="history"
            to="/history"
            title="See who opened what"
            detail="Each e-mail, visit and download"
          />
        </Rows>
      )}
      {contacts.map(
        ({ id, name, grant }) =>
          grant?.isOpen && (
            <Card key={id} fill="warnSoft">
              <Text variant="section">{`${name} can see what you chose`}</Text>
              <Text variant="secondary">
                {`Released ${dateOfInstant(grant.releasedAt)}. ${grant.openedAt ? `Opened ${dateOfInstant(grant.openedAt)}.` : 'Not opened yet.'}`}
              </Text>
              <DangerButton
                label={`Close access for ${name}`}
                title={`Close access for ${name}?`}
                text={NO_TAKING_BACK}
                confirmLabel="Close access"
                action={() => revoke.mutateAsync({ params: { id } })}
              />
            </Card>
          ),
      )}
      {contacts.filter(({ grant }) => grant?.isOpen).length > 1 && (
        <DangerButton
          label="Close access for everyone"
          title="Close access for everyone?"
          text={NO_TAKING_BACK}
          confirmLabel="Close access"
          action={() => revokeAll.mutateAsync(undefined)}
        />
      )}
    </>
  );
}
