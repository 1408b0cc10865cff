import { expireDrafts } from './drafts/expireDrafts.js';
import { confirmDraft, confirmDrafts, discardDrafts } from './drafts/resolveDrafts.js';
import { refreshInsights } from './refreshInsights.js';
import { getVoiceStatus, sendTextRequest, sendVoiceRequest } from './requests.js';
import { suggestShoppingItems } from './suggestShoppingItems.js';

export const operations = {
  sendTextRequest,
  sendVoiceRequest,
  getVoiceStatus,
  confirmDraft,
  confirmDrafts,
  discardDrafts,
  refreshInsights,
  suggestShoppingItems,
};

export const dailyJobs = { expireDrafts };
