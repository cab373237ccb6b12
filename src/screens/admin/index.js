import { AuditLogScreen } from './AuditLogScreen';
import { DisputeScreen } from './DisputeScreen';
import { FailedJobsScreen } from './FailedJobsScreen';
import { FindTripScreen } from './FindTripScreen';
import { OrgFileScreen } from './OrgFileScreen';

export const adminScreens = {
  AuditLog: AuditLogScreen,
  Dispute: DisputeScreen,
  FailedJobs: FailedJobsScreen,
  FindTrip: FindTripScreen,
  OrgFile: OrgFileScreen,
};
