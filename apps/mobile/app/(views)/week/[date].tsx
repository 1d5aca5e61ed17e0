export { WeekScreen as default } from '../../../src/application/views/week-screen';
