import { email, form, required } from './fields.js';

export const LOCALES = ['en', 'pt'];
export const ROLES = ['cleaner', 'technician'];
export const APP_REDIRECT_URI = 'com.cleaningcrew.field://auth';

export const emailForm = form({ email: required(email(), 'email_invalid') });
