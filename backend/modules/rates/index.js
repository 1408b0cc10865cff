import {
  disableRateFeed,
  getRateFeedStatus,
  refreshExchangeRates,
  updateExchangeRates,
} from './fetchedRates.js';
import { deleteExchangeRate, saveExchangeRate } from './manualRates.js';

export const operations = {
  saveExchangeRate,
  deleteExchangeRate,
  getRateFeedStatus,
  refreshExchangeRates,
  disableRateFeed,
};

export const dailyJobs = { updateExchangeRates };
