import { DisputeScreen } from './DisputeScreen';
import { OrgFileScreen } from './OrgFileScreen';
import { AuditLogScreen, FailedJobsScreen, FindTripScreen } from './toolScreens';

export const adminScreens = {
  AuditLog: AuditLogScreen,
  Dispute: DisputeScreen,
  FailedJobs: FailedJobsScreen,
  FindTrip: FindTripScreen,
  OrgFile: OrgFileScreen,
};
