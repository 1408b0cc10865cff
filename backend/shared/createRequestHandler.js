import { countDaysBetween, dateSchema, localeSchema } from '@kinpurse/domain';
import * as v from 'valibot';
import { getClientAddress } from './clientAddress.js';
import { createOperationError } from './operationError.js';
import { parseInput } from './parseInput.js';
import { runOperation } from './runOperation.js';
import { getServerDate } from './serverDate.js';

const envelopeSchema = v.object({
  operation: v.string(),
  input: v.nullish(v.unknown(), () => ({})),
  idempotencyKey: v.pipe(v.string(), v.nonEmpty(), v.maxLength(200)),
  today: dateSchema,
  locale: v.fallback(localeSchema, 'en'),
});

/** Returns a callable's handler, which dispatches to `operations`, a Map by operation name. */
export function createRequestHandler(operations, dependencies) {
  return async function handleRequest({ data, auth, rawRequest }) {
    const envelope = parseInput(envelopeSchema, data);
    const { operation, idempotencyKey, today, locale } = envelope;
    const definition = operations.get(operation);
    if (!definition) throw createOperationError('unimplemented', 'operation.unknownOperation');

    const now = dependencies.services.getCurrentTime();
    // Only a member's device has measured its clock offset, so others get the server's date.
    const usesDeviceDate = ['member', 'owner'].includes(definition.access);
    const serverDate = getServerDate(now);
    if (usesDeviceDate && Math.abs(countDaysBetween(serverDate, today)) > 1) {
      throw createOperationError('failed-precondition', 'operation.wrongDate');
    }

    const requestContext = {
      ...dependencies,
      userId: auth?.uid ?? null,
      clientAddress: getClientAddress(rawRequest),
      idempotencyKey,
      today: usesDeviceDate ? today : serverDate,
      locale,
      now,
    };
    return runOperation(definition, requestContext, envelope);
  };
}
