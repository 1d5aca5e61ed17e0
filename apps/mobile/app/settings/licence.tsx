export { LicenceScreen as default } from '../../src/features/settings/licence-screen';
