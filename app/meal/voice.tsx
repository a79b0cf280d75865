export { VoiceMealScreen as default } from '../../src/components/meal/VoiceMealScreen';
