import { millisecondsInDay } from 'date-fns/constants';
import * as v from 'valibot';
import { nameSchema } from '../validation/index.js';

// Leaves out 0, O, 1, I and L, and the letters that are misread as 8, 6, 5, V and 2.
const CODE_ALPHABET = '23456789ACDEFHJKMNPQRTVWXY';
const CODE_LENGTH = 8;

export const INVITE_LIFETIME_MS = 7 * millisecondsInDay;

/** `getRandomIndex(count)` returns a cryptographically random integer below `count`. */
export function generateInviteCode(getRandomIndex) {
  const pickCharacter = () => CODE_ALPHABET[getRandomIndex(CODE_ALPHABET.length)];
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}

export function formatInviteCode(code) {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}

/** Accepts any letter case, spaces and hyphens, and a pasted message that holds an invite link. */
function normalizeInviteCode(text) {
  const code = text.match(/\/join\/(\w+)/)?.[1] ?? text;
  return code.replace(/[\s-]/g, '').toUpperCase();
}

export const inviteCodeSchema = v.pipe(
  v.string('members.codeMalformed'),
  v.transform(normalizeInviteCode),
  v.regex(new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`), 'members.codeMalformed'),
);

export const joinInputSchema = v.object({ code: inviteCodeSchema, displayName: nameSchema });

/** Returns the error code that stops `invite` from being used at `now`, or null if it is open. */
export function getInviteError(invite, now) {
  if (!invite || invite.deleted) return 'members.inviteNotFound';
  if (invite.usedBy) return 'members.inviteUsed';
  return invite.expiresAt > now ? null : 'members.inviteExpired';
}

export const isOpenInvite = (invite, now) => getInviteError(invite, now) === null;
