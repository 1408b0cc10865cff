export { VoiceScreen as default } from '../../features/assistant';
