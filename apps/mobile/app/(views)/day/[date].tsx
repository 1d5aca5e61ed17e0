export { DayScreen as default } from '../../../src/application/day/day-screen';
