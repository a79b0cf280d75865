export { HiddenEntriesScreen as default } from '../../src/components/health/HiddenEntriesScreen';
