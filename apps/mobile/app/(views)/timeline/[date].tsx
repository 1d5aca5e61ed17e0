export { TimelineScreen as default } from '../../../src/application/views/timeline-screen';
