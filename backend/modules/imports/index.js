import { exportFormerHouseholds } from './exportFormerHouseholds.js';
import { previewImport } from './previewImport.js';
import { runImport } from './runImport.js';
import { undoImport } from './undoImport.js';

export const operations = { previewImport, runImport, undoImport, exportFormerHouseholds };
