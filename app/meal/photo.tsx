export { PhotoMealScreen as default } from '../../src/components/meal/PhotoMealScreen';
