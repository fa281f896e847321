import { configurePorts } from '@server/config/ports';
import { createFunctions } from '@server/create-functions';

// A deployment that has file storage or a push sender adds `media` or `push` here.
export const lintel = createFunctions({ ...configurePorts(process.env) });
