import { getMemberCapUsage, isOpenInvite } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { Card, Notice, Screen, Section } from '../../../components';
import { getCorrectedTime, useDocuments } from '../../../services';
import { FormerHouseholdCard } from '../components/FormerHouseholdCard';
import { HouseholdCard } from '../components/HouseholdCard';
import { InviteButton } from '../components/InviteButton';
import { InviteCard } from '../components/InviteCard';
import { LeaveButton } from '../components/LeaveButton';
import { MemberRow } from '../components/MemberRow';
import { OwnerActions } from '../components/OwnerActions';
import { useHousehold } from '../hooks/useHousehold';

export function MembersScreen() {
  const { t } = useTranslation('members');
  const { workspaceId, workspace, members, otherMembers, isOwner } = useHousehold();
  const invites = useDocuments('invites');
  const now = getCorrectedTime();
  const capUsage = getMemberCapUsage({ workspace, memberships: members, invites, now });
  const openInvites = invites.filter((invite) => isOpenInvite(invite, now)).reverse();

  return (
    <Screen title={t('title')} footer={isOwner && <InviteButton capUsage={capUsage} />}>
      <HouseholdCard name={workspace.name} capUsage={capUsage} />
      {isOwner && openInvites.length > 0 && (
        <Section title={t('invite.title')}>
          {openInvites.map((invite) => (
            <InviteCard key={invite.code} invite={invite} householdName={workspace.name} />
          ))}
        </Section>
      )}
      <Section title={t('people.title')}>
        <Card variant="list">
          {members.map((member) => (
            <MemberRow
              key={member.userId}
              member={member}
              canRemove={isOwner && otherMembers.includes(member)}
            />
          ))}
        </Card>
      </Section>
      {capUsage.usedCount === 1 && (
        <Notice tone="primary" title={t('alone.title')} message={t('alone.message')} />
      )}
      <FormerHouseholdCard />
      {isOwner ? (
        <OwnerActions otherMembers={otherMembers} />
      ) : (
        <LeaveButton workspaceId={workspaceId} householdName={workspace.name} />
      )}
    </Screen>
  );
}
