export { OpenToday as default } from '../src/application/open-today';
