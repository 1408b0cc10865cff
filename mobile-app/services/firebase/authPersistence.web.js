import { browserLocalPersistence } from 'firebase/auth';

export const getAuthPersistence = () => browserLocalPersistence;
