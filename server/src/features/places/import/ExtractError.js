import { StartupError } from '../../../config/StartupError.js';

/** An extract that cannot be imported. `problem` continues the sentence that starts with its path. */
export class ExtractError extends StartupError {
  name = 'ExtractError';

  constructor(filePath, problem, options) {
    super(`Nothing was imported: ${filePath} ${problem}.`, options);
  }
}
