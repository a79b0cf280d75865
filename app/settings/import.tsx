export { ImportScreen as default } from '../../src/components/data/ImportScreen';
