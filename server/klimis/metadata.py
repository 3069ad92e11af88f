"""Imports every package's models, so that `metadata` describes the whole schema."""

# ruff: noqa: F401
import klimis.accounts.models
import klimis.activity.models
import klimis.attendance.models
import klimis.bookings.models
import klimis.branches.models
import klimis.business.models
import klimis.cash_movements.models
import klimis.catalog.models
import klimis.customers.models
import klimis.database.history
import klimis.devices.models
import klimis.expenses.models
import klimis.payroll.day_models
import klimis.payroll.models
import klimis.payroll.terms_models
import klimis.pictures.models
import klimis.queue.models
import klimis.reviews.models
import klimis.sales_summaries.models
import klimis.shifts.models
import klimis.staff.last_sync
import klimis.staff.models
import klimis.stock.models
import klimis.transactions.models
import klimis.vouchers.models
from klimis.database.base import Base

metadata = Base.metadata
# Otherwise the first query does this, which the child process of every import would repeat.
Base.registry.configure()
