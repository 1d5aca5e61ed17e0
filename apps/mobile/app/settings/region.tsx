export { RegionScreen as default } from '../../src/features/settings/region-screen';
