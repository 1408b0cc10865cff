export { CategoriesScreen } from './screens/CategoriesScreen';
