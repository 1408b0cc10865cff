export { AiInsightsCard } from './components/AiInsightsCard';
export { AssistantBar } from './components/AssistantBar';
export { PendingDraftsCard } from './components/PendingDraftsCard';
export { ShoppingSuggestions } from './components/ShoppingSuggestions';
export { AssistantScreen } from './screens/AssistantScreen';
export { VoiceScreen } from './screens/VoiceScreen';
