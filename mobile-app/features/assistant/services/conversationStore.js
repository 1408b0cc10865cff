import { findDefaultAccount, MAX_RECENT_TURN_COUNT } from '@kinpurse/domain';
import { create } from 'zustand';

import { getSettings } from '../../../hooks';
import { callOperation, createId, getDocuments, getSession, useSession } from '../../../services';
import { ASSISTANT_CALL_OPTIONS } from './assistantCallOptions';

const MAX_TURN_COUNT = 40;
const NO_TURNS = [];

// A turn is `{ id, operation, input, status, text, draftIds, report, error }`. The conversation lasts
// until the app closes; its drafts are stored, and outlast it.
const useConversationStore = create(() => ({ ownerKey: null, turns: NO_TURNS }));

const getOwnerKey = ({ userId, workspaceId }) => `${userId}/${workspaceId}`;

const selectTurns = (state, session) =>
  state.ownerKey === getOwnerKey(session) ? state.turns : NO_TURNS;

export function useTurns() {
  const session = useSession();
  return useConversationStore((state) => selectTurns(state, session));
}

function updateTurn(id, changes) {
  useConversationStore.setState(({ turns }) => ({
    turns: turns.map((turn) => (turn.id === id ? { ...turn, ...changes } : turn)),
  }));
}

/** Sends or resends `turn`. Its id is the idempotency key, so a retry never spends a second unit. */
export async function submitTurn({ id, operation, input }) {
  updateTurn(id, { status: 'pending', error: null });
  try {
    const result = await callOperation(operation, input, {
      ...ASSISTANT_CALL_OPTIONS,
      idempotencyKey: id,
    });
    updateTurn(id, { ...result, status: 'answered', input: null });
  } catch (error) {
    updateTurn(id, { status: 'failed', error });
  }
}

function startTurn(operation, request) {
  const session = getSession();
  const turns = selectTurns(useConversationStore.getState(), session);
  const defaultAccount = findDefaultAccount(getDocuments('accounts'), {
    userId: session.userId,
    lastAccountId: getSettings().lastAccountId,
  });
  const recentTurns = turns
    .filter(({ status }) => status === 'answered')
    .slice(-MAX_RECENT_TURN_COUNT);
  const turn = {
    id: createId(),
    operation,
    input: {
      ...request,
      defaultAccountId: defaultAccount?.id,
      recentRequests: recentTurns.map(({ text }) => text),
    },
    status: 'pending',
    text: request.text ?? null,
    draftIds: [],
  };
  useConversationStore.setState({
    ownerKey: getOwnerKey(session),
    turns: [...turns, turn].slice(-MAX_TURN_COUNT),
  });
  submitTurn(turn);
  return turn.id;
}

export const sendText = (text) => startTurn('sendTextRequest', { text });

/** Returns the id of the new turn. */
export const sendRecording = (recording) => startTurn('sendVoiceRequest', recording);
