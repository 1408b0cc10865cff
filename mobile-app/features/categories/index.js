export { IconField } from './components/AppearanceFields';
export { CategoriesScreen } from './screens/CategoriesScreen';
