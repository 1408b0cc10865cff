import { commitWrites, createId } from '../../../services';

const writeContribution = (id, data) =>
  commitWrites([{ collectionName: 'goalContributions', id, data }]);

export const addContribution = ({ goalId, amountMinor, date }) =>
  writeContribution(createId(), { goalId, amountMinor, date });

export const removeContribution = (contribution) =>
  writeContribution(contribution.id, { ...contribution, deleted: true });
