import { STATUS_TONES } from '../core/theme';
import sheetOf from './sheetOf';

/** The strong colour of each status, as a background. */
export default sheetOf(STATUS_TONES, ({ chip }) => ({ backgroundColor: chip }));
