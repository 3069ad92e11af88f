"""The status that each kind of caller gets for each request in `valid_requests`."""

# The `Scenario` attributes that the columns of the table stand for.
CALLER_NAMES = ("admin", "cashier", "barber", "other_branch_cashier", "other_business_admin")

ADMIN_ONLY = (200, 403, 403, 403, 404)
ADMIN_CREATES = (201, 403, 403, 403, 404)
ADMIN_OR_CASHIER = (200, 200, 403, 200, 404)
ADMIN_OR_PAYEE = (200, 403, 200, 403, 404)
ANY_ROLE = (200, 200, 200, 200, 404)
# The request names no record, so each caller gets their own data.
OWN_DATA = (200, 200, 200, 200, 200)

# The status without a token. The requests that need a mailed code carry a wrong one.
PUBLIC_STATUSES = {
    "GET /health": 204,
    "HEAD /health": 204,
    "POST /auth/register": 201,
    "POST /auth/login": 200,
    "POST /auth/accept": 422,
    "POST /auth/forgot-password": 204,
    "POST /auth/reset-password": 422,
}

AUTHENTICATED_STATUSES = {
    "POST /attendance/clock": (201, 201, 201, 403, 404),
    "GET /attendance": OWN_DATA,
    "GET /attendance/summary": OWN_DATA,
    "GET /attendance/clocked-in-barbers": (200, 200, 200, 403, 404),
    "POST /attendance/{attendance_id}/corrections": ADMIN_CREATES,
    "POST /auth/refresh": OWN_DATA,
    "POST /auth/logout": (204, 204, 204, 204, 204),
    "GET /auth/memberships": OWN_DATA,
    "POST /auth/switch": (200, 404, 404, 404, 404),
    "POST /auth/invite": ADMIN_CREATES,
    "POST /auth/change-password": OWN_DATA,
    "GET /branches": OWN_DATA,
    "POST /branches": (201, 403, 403, 403, 201),
    "GET /branches/{branch_id}": ANY_ROLE,
    "PATCH /branches/{branch_id}": ADMIN_ONLY,
    "GET /business": OWN_DATA,
    "PATCH /business": (200, 403, 403, 403, 200),
    "GET /customers": (200, 200, 403, 200, 200),
    "POST /customers": (201, 201, 403, 201, 201),
    "GET /customers/{customer_id}": ADMIN_OR_CASHIER,
    "PATCH /customers/{customer_id}": ADMIN_OR_CASHIER,
    "DELETE /customers/{customer_id}": ADMIN_OR_CASHIER,
    "GET /customers/{customer_id}/visits": ADMIN_OR_CASHIER,
    "GET /customers/{customer_id}/points-ledger": ADMIN_OR_CASHIER,
    "POST /imports/preview": (200, 403, 403, 403, 200),
    "POST /imports": (200, 403, 403, 403, 200),
    "GET /payslips": OWN_DATA,
    "POST /payslips": ADMIN_CREATES,
    "GET /payslips/{payslip_id}": (200, 404, 200, 404, 404),
    "DELETE /payslips/{payslip_id}": ADMIN_ONLY,
    "POST /payslips/{payslip_id}/pay": ADMIN_ONLY,
    "POST /payslips/{payslip_id}/adjustments": ADMIN_CREATES,
    "DELETE /payslips/{payslip_id}/adjustments/{adjustment_id}": (204, 403, 403, 403, 404),
    "GET /queue": (200, 200, 200, 403, 404),
    "POST /queue": (201, 201, 403, 403, 404),
    "PATCH /queue/{ticket_id}": (200, 200, 403, 404, 404),
    "GET /reports": ADMIN_ONLY,
    "GET /reports/export.csv": ADMIN_ONLY,
    "POST /reviews": (201, 201, 403, 403, 404),
    "GET /reviews": OWN_DATA,
    "POST /reviews/{review_id}/record": ADMIN_ONLY,
    "POST /reviews/{review_id}/discard": ADMIN_ONLY,
    "GET /services": OWN_DATA,
    "POST /services": ADMIN_CREATES,
    "GET /services/{service_id}": ANY_ROLE,
    "PATCH /services/{service_id}": ADMIN_ONLY,
    "DELETE /services/{service_id}": ADMIN_ONLY,
    "POST /shifts/open": (201, 409, 403, 403, 404),  # The cashier already has an open shift.
    "POST /shifts/close": (200, 200, 403, 404, 404),
    "GET /shifts": (200, 200, 403, 200, 200),
    "GET /shifts/{shift_id}": (200, 200, 403, 404, 404),
    "POST /shifts/{shift_id}/cash-movements": (403, 201, 403, 404, 404),
    "GET /staff": OWN_DATA,
    "POST /staff": ADMIN_CREATES,
    "GET /staff/{staff_id}": ANY_ROLE,
    "PATCH /staff/{staff_id}": ADMIN_ONLY,
    "GET /staff/{staff_id}/commission": ADMIN_OR_PAYEE,
    "GET /staff/{staff_id}/commission-lines": ADMIN_OR_PAYEE,
    "GET /staff/{staff_id}/tips": ADMIN_OR_PAYEE,
    "GET /staff/{staff_id}/payouts": ADMIN_OR_PAYEE,
    "GET /staff/{staff_id}/pay": ADMIN_OR_PAYEE,
    "PUT /staff/{staff_id}/pay-rates": ADMIN_ONLY,
    "GET /stock-movements": ADMIN_ONLY,
    "POST /stock-movements": ADMIN_CREATES,
    "GET /sync": OWN_DATA,
    "POST /transactions": (403, 201, 403, 404, 404),
    "GET /transactions": (200, 200, 403, 200, 200),
    "GET /transactions/{transaction_id}": (200, 200, 403, 404, 404),
    "POST /transactions/{transaction_id}/void": ADMIN_ONLY,
    "GET /vouchers": (200, 200, 403, 200, 200),
    "POST /vouchers": (201, 403, 403, 403, 201),
    "GET /vouchers/{voucher_id}": ADMIN_OR_CASHIER,
    "PATCH /vouchers/{voucher_id}": ADMIN_ONLY,
    "DELETE /vouchers/{voucher_id}": ADMIN_ONLY,
}
