export { ExportScreen as default } from '../../src/components/data/ExportScreen';
