export const TEAM_SCREENS = {
  AttendanceCorrection: () =>
    require('../../screens/authenticated/team/AttendanceCorrection').AttendanceCorrectionScreen,
  AttendanceForm: () =>
    require('../../screens/authenticated/team/AttendanceForm').AttendanceFormScreen,
  AttendanceLog: () =>
    require('../../screens/authenticated/team/AttendanceLog').AttendanceLogScreen,
  Commission: () => require('../../screens/authenticated/team/Commission').CommissionScreen,
  MyAttendance: () => require('../../screens/authenticated/team/Attendance').AttendanceScreen,
  MyPay: () => require('../../screens/authenticated/team/MyPay').MyPayScreen,
  PayslipDetail: () =>
    require('../../screens/authenticated/team/PayslipDetail').PayslipDetailScreen,
  PayslipForm: () => require('../../screens/authenticated/team/PayslipForm').PayslipFormScreen,
  Payslips: () => require('../../screens/authenticated/team/Payslips').PayslipsScreen,
  Staff: () => require('../../screens/authenticated/team/Staff').StaffScreen,
  StaffForm: () => require('../../screens/authenticated/team/StaffForm').StaffFormScreen,
  StaffSchedule: () =>
    require('../../screens/authenticated/team/StaffSchedule').StaffScheduleScreen,
  TeamPayslipsForm: () =>
    require('../../screens/authenticated/team/TeamPayslipsForm').TeamPayslipsFormScreen,
};
