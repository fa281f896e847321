import { createLocalPorts } from '@dev/functions/local-ports';
import { createFunctions } from '@server/create-functions';

export const lintel = createFunctions(createLocalPorts(process.env));
