import { createInvite, revokeInvite } from './inviteOperations.js';
import { joinWorkspace } from './joinWorkspace.js';

export const operations = { createInvite, joinWorkspace, revokeInvite };
