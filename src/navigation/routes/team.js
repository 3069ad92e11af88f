import { AttendanceScreen } from '../../screens/authenticated/team/Attendance';
import { AttendanceCorrectionScreen } from '../../screens/authenticated/team/AttendanceCorrection';
import { AttendanceFormScreen } from '../../screens/authenticated/team/AttendanceForm';
import { AttendanceLogScreen } from '../../screens/authenticated/team/AttendanceLog';
import { CommissionScreen } from '../../screens/authenticated/team/Commission';
import { MyPayScreen } from '../../screens/authenticated/team/MyPay';
import { PayslipDetailScreen } from '../../screens/authenticated/team/PayslipDetail';
import { PayslipFormScreen } from '../../screens/authenticated/team/PayslipForm';
import { PayslipsScreen } from '../../screens/authenticated/team/Payslips';
import { StaffScreen } from '../../screens/authenticated/team/Staff';
import { StaffFormScreen } from '../../screens/authenticated/team/StaffForm';
import { StaffScheduleScreen } from '../../screens/authenticated/team/StaffSchedule';
import { TeamPayslipsFormScreen } from '../../screens/authenticated/team/TeamPayslipsForm';

export const TEAM_SCREENS = {
  AttendanceCorrection: AttendanceCorrectionScreen,
  AttendanceForm: AttendanceFormScreen,
  AttendanceLog: AttendanceLogScreen,
  Commission: CommissionScreen,
  MyAttendance: AttendanceScreen,
  MyPay: MyPayScreen,
  PayslipDetail: PayslipDetailScreen,
  PayslipForm: PayslipFormScreen,
  Payslips: PayslipsScreen,
  Staff: StaffScreen,
  StaffForm: StaffFormScreen,
  StaffSchedule: StaffScheduleScreen,
  TeamPayslipsForm: TeamPayslipsFormScreen,
};
