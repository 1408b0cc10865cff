export { exportHouseholdJson } from './services/exportHouseholdJson';
export { exportTransactionsCsv } from './services/exportTransactionsCsv';
export { ExportScreen } from './screens/ExportScreen';
