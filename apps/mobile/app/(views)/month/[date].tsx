export { MonthScreen as default } from '../../../src/application/views/month-screen';
