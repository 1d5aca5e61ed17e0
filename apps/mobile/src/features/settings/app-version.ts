import { expo as app } from '../../../app.json';

export const NAME_AND_VERSION = `${app.name} ${app.version.replace(/\.0$/, '')}`;
