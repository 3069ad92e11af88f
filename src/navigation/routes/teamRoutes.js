import { AttendanceScreen } from '../../screens/authenticated/Attendance';
import { AttendanceCorrectionScreen } from '../../screens/authenticated/AttendanceCorrection';
import { AttendanceLogScreen } from '../../screens/authenticated/AttendanceLog';
import { QueueScreen } from '../../screens/authenticated/Queue';
import { QueueTicketFormScreen } from '../../screens/authenticated/QueueTicketForm';

export const tabScreens = { Attendance: AttendanceScreen, Queue: QueueScreen };

export const stackScreens = {
  AttendanceCorrection: AttendanceCorrectionScreen,
  AttendanceLog: AttendanceLogScreen,
  MyAttendance: AttendanceScreen,
  QueueTicketForm: QueueTicketFormScreen,
};
