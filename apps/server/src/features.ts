import { account } from './account/feature';
import { admin } from './admin/feature';
import { auth } from './auth/feature';
import { contacts } from './contacts/feature';
import { crashes } from './crashes/feature';
import { documents } from './documents/feature';
import { expiries } from './expiries/feature';
import { handover } from './handover/feature';
import { health } from './health/feature';
import { historyOf } from './history/feature';
import type { Feature } from './platform/feature';
import { printouts } from './printouts/feature';
import { rates } from './rates/feature';
import { reading } from './reading/feature';
import { release } from './release/feature';
import { requests } from './requests/feature';
import { security } from './security/feature';
import { sync } from './sync/feature';
import { transfer } from './transfer/feature';

/** The job runs their chores in this order. */
export const features: readonly Feature[] = [
  handover,
  requests,
  release,
  contacts,
  historyOf(handover, requests, release, contacts),
  printouts,
  documents,
  reading,
  expiries,
  sync,
  transfer,
  rates,
  auth,
  account,
  security,
  crashes,
  admin,
  health,
];
