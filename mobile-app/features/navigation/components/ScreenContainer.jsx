export { Fragment as ScreenContainer } from 'react';
