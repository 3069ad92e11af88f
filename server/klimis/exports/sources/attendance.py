from sqlalchemy import select

from klimis.attendance.models import Attendance
from klimis.branches.models import Branch
from klimis.exports.source import BRANCH_NAME, ExportRow, ExportSource, select_branch_time
from klimis.reports.scope import ReportScope
from klimis.staff.models import Staff


def list_attendance_cells(row: ExportRow) -> list[object]:
    *cells, attendance = row
    return [*cells, attendance.worked_minutes, attendance.status, attendance.is_sent_late]


def build_attendance_source(scope: ReportScope) -> ExportSource:
    query = (
        select(
            Attendance.business_date,
            BRANCH_NAME,
            Staff.name,
            select_branch_time(Attendance.clock_in, "clock_in"),
            select_branch_time(Attendance.clock_out, "clock_out"),
            Attendance.distance_m,
            Attendance.corrections.any().label("corrected"),
        )
        .join_from(Attendance, Branch)
        .join(Staff, Staff.id == Attendance.staff_id)
        .where(scope.build_filter(Attendance))
        .order_by(Attendance.business_date, Attendance.clock_in, Attendance.id)
    )
    column_names = [*query.selected_columns.keys(), "worked_minutes", "status", "sent_late"]
    return ExportSource(query.add_columns(Attendance), column_names, list_attendance_cells)
