export { DeleteScreen as default } from '../../src/components/data/DeleteScreen';
