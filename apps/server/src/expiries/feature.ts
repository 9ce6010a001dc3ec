import type { Feature } from '../platform/feature';
import { expiryMail, remindOfExpiries } from './reminders';

export const expiries: Feature = { mails: [expiryMail], chores: { remindOfExpiries } };
