export { AiInsightsCard } from './components/AiInsightsCard';
export { AssistantBar } from './components/AssistantBar';
export { ItemFields } from './components/drafts/ItemFields';
export { PendingDraftsCard } from './components/PendingDraftsCard';
export { ShoppingSuggestions } from './components/ShoppingSuggestions';
export { useItemForm } from './hooks/useItemForm';
export { AssistantScreen } from './screens/AssistantScreen';
export { VoiceScreen } from './screens/VoiceScreen';
