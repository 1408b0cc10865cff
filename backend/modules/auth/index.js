import { requestSignInCode } from './requestSignInCode.js';
import { verifySignInCode } from './verifySignInCode.js';

export const operations = { requestSignInCode, verifySignInCode };
