import { randomUUID } from 'node:crypto';
import { importRequestSchema } from '@kinpurse/domain';

import { defineOperation } from '../../shared/index.js';
import { describePlan } from './plan/describePlan.js';
import { prepareImport } from './prepareImport.js';

export const previewImport = defineOperation({
  functionName: 'imports',
  access: 'member',
  inputSchema: importRequestSchema,
  isAtomic: false,
  async handle(context, input) {
    return describePlan(await prepareImport(context, { ...input, importId: randomUUID() }));
  },
});
