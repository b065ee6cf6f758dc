import fastCheck from 'fast-check';

import { deleteTemporaryDirectories } from './cleanup';

fastCheck.configureGlobal({ seed: 20270108 });

afterAll(deleteTemporaryDirectories);
