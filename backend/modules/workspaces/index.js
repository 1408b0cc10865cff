export { operations } from './operations.js';
export { saveUser } from './saveUser.js';
