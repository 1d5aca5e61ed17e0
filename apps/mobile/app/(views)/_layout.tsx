export { ViewsLayout as default } from '../../src/application/views/views-layout';
